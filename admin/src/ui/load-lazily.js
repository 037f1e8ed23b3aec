import { lazy } from 'react';

/** A component that is downloaded when it is first shown, from a module's named export. */
export const loadLazily = (importModule, exportName) =>
  lazy(async () => ({ default: (await importModule())[exportName] }));
