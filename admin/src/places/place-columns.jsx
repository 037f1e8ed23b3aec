import { RecordSummary } from '../ui/RecordSummary.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { getCategoryName, summarizeHours } from './place-display.js';

const renderSummary = ({ name, address, isPositionApproximate }) => (
  <RecordSummary
    title={name}
    caption={
      <>
        {address} {isPositionApproximate && <StatusChip tone="warning" label="Közelítő hely" />}
      </>
    }
  />
);

export const PLACE_COLUMNS = [
  { label: 'Hely', render: renderSummary },
  { label: 'Kategória', render: getCategoryName },
  { label: 'Nyitvatartás', render: summarizeHours, isSecondary: true },
];
