import { REPORT_STATUS_LABELS } from '@kapualj/domain/reports';
import { ActionRow } from '../ui/ActionRow.jsx';
import { StatusChip } from '../ui/StatusChip.jsx';
import { STATUS_STYLES } from './report-display.js';

export function ReportStatusChips({ report: { status, isReopened, mergedIntoId } }) {
  return (
    <ActionRow>
      <StatusChip tone={STATUS_STYLES[status].tone} label={REPORT_STATUS_LABELS[status]} />
      {isReopened && <StatusChip tone="danger" label="Újranyitva" />}
      {mergedIntoId && <StatusChip label="Összevonva" />}
    </ActionRow>
  );
}
