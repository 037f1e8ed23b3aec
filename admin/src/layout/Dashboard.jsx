import { formatInstant } from '@kapualj/domain/format';
import { useState } from 'react';
import { CardGrid } from '../ui/DashboardCard.jsx';
import { Page } from '../ui/Page.jsx';
import { FeatureSlot } from './FeatureSlot.jsx';

export function Dashboard() {
  const [openedAt] = useState(Date.now);
  return (
    <Page eyebrow={formatInstant(openedAt, 'yyyy. MMMM d., EEEE')} title="Mai teendők">
      <CardGrid>
        <FeatureSlot name="dashboardCards" />
      </CardGrid>
      <FeatureSlot name="dashboardPanels" />
    </Page>
  );
}
