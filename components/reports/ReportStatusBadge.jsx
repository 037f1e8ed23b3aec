import { Badge } from '../ui/Badge';
import { getStatusLabel } from './report-labels';
import { STATUS_STYLES } from './report-styles';

export function ReportStatusBadge({ status }) {
  return <Badge label={getStatusLabel(status)} {...STATUS_STYLES[status]} />;
}
