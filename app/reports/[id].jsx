import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StoredReportScreen } from '../../components/reports/StoredReportScreen';
import { UnsentReportScreen } from '../../components/reports/UnsentReportScreen';
import { Screen } from '../../components/ui/Screen';
import { useReportQueue } from '../../context/ReportQueueContext';
import { useServices } from '../../context/ServicesContext';
import { navigateBack } from '../../utils/navigation';

export default function ReportScreen() {
  const { id } = useLocalSearchParams();
  const { resources } = useServices();
  const unsentReport = useReportQueue().unsentReports.find((report) => report.id === id);
  const [isRemoved, setIsRemoved] = useState(false);

  function handleRemoval() {
    setIsRemoved(true);
    navigateBack();
    resources.invalidate('/reports');
  }

  // While the screen slides out, it must not ask the server for a report that is gone.
  if (isRemoved) return <Screen />;
  if (unsentReport) return <UnsentReportScreen report={unsentReport} onDiscard={handleRemoval} />;
  return <StoredReportScreen key={id} id={id} onUnfollow={handleRemoval} />;
}
