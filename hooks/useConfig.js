import { configSchema } from '@kapualj/domain/config';
import { useCachedResource } from './useCachedResource';

export const useConfig = () =>
  useCachedResource('/config', { schema: configSchema, isPinned: true });
