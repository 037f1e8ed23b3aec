import { formatInstant } from '@kapualj/domain/format';
import { Suspense, useState } from 'react';
import { getAllowedFeatures } from '../features.js';
import { useAccount } from '../session/session-store.js';
import { CardGrid } from '../ui/DashboardCard.jsx';
import { Page } from '../ui/Page.jsx';

const renderComponents = (components) =>
  components.map((Component, index) => (
    <Suspense key={index}>
      <Component />
    </Suspense>
  ));

export function Dashboard() {
  const features = getAllowedFeatures(useAccount());
  const [openedAt] = useState(Date.now);
  return (
    <Page eyebrow={formatInstant(openedAt, 'yyyy. MMMM d., EEEE')} title="Mai teendők">
      <CardGrid>
        {renderComponents(features.flatMap(({ dashboardCards = [] }) => dashboardCards))}
      </CardGrid>
      {renderComponents(features.flatMap(({ dashboardPanels = [] }) => dashboardPanels))}
    </Page>
  );
}
