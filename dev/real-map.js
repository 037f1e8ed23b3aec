import { SAMPLE_MAP_DIRECTORY } from './environment.js';

export const buildRealMap = async () => SAMPLE_MAP_DIRECTORY;
