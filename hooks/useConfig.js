import { CONFIG } from '../services/api-resources';
import { useCachedResource } from './useCachedResource';

export const useConfig = () => useCachedResource(CONFIG.path, CONFIG);
