import { Suspense } from 'react';
import { getAllowedFeatures } from '../features.js';
import { useAccount } from '../session/session-store.js';

/** The components that the account's features list under `name`. */
export function FeatureSlot({ name }) {
  return getAllowedFeatures(useAccount())
    .flatMap((feature) => feature[name] ?? [])
    .map((Component, index) => (
      <Suspense key={index}>
        <Component />
      </Suspense>
    ));
}
