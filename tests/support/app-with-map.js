import { openApp } from './app';
import { createSampleMapTiles } from './map';

/** `openApp` with the sample district's map and street index. */
export const openAppWithMap = (backend, link, options) =>
  openApp(backend, link, { ...options, services: { mapTiles: createSampleMapTiles() } });
