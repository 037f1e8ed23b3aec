import { formatDateTime, formatNumber } from '@kapualj/domain/format';
import HealthIcon from '@mui/icons-material/MonitorHeartRounded';
import { Box } from '@mui/material';
import { useStaffQuery } from '../api/useStaffQuery.js';
import { DashboardCard } from '../ui/DashboardCard.jsx';

const GATEWAY_NAMES = {
  payment: 'Kártyás fizetés',
  push: 'Értesítések küldése',
  weather: 'Időjárás',
  rates: 'Árfolyamok',
  transport: 'Közlekedési adatok',
  google: 'Google-belépés',
  apple: 'Apple-belépés',
};

/** Each problem has a `text` for staff, and may have a `detail` to pass on to the operator. */
const listProblems = ({ isWorkerStalled, failingGateways, failedJobs }) => [
  ...(isWorkerStalled
    ? [{ text: 'A háttérfeladatok állnak: az értesítések és a visszatérítések késnek.' }]
    : []),
  ...failingGateways.map(({ gateway, message, firstFailedAt }) => ({
    text: `${GATEWAY_NAMES[gateway] ?? 'Külső szolgáltatás'}: ${formatDateTime(firstFailedAt)} óta nem érhető el.`,
    detail: message,
  })),
  ...failedJobs.map(({ task, count, lastError }) => ({
    text: `${formatNumber(count)} háttérfeladat hibára futott.`,
    detail: `${task}: ${lastError}`,
  })),
];

function ProblemList({ problems }) {
  const details = problems.flatMap(({ detail }) => detail ?? []).join('\n');
  return (
    <>
      <Box component="ul" sx={{ my: 0.5, pl: 2.5 }}>
        {problems.map(({ text }, index) => (
          <li key={index}>{text}</li>
        ))}
      </Box>
      Ha nem szűnik meg, szóljon az üzemeltetőnek.
      {details && (
        <Box component="details" sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
          <Box component="summary" sx={{ py: 1.5, color: 'primary.main', cursor: 'pointer' }}>
            Műszaki részletek
          </Box>
          <code lang="en">{details}</code>
        </Box>
      )}
    </>
  );
}

export function SystemStatusCard() {
  const { data, error } = useStaffQuery('/system-status', { select: listProblems });
  const status = data?.length
    ? { tone: 'danger', value: `${data.length} hiba`, caption: <ProblemList problems={data} /> }
    : { tone: 'success', value: 'Rendben', caption: 'Minden szolgáltatás működik.' };
  return (
    <DashboardCard title="Rendszerállapot" icon={HealthIcon} error={error} {...(data && status)} />
  );
}
