import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '../../components/reports/ReportCard';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListScreen } from '../../components/ui/ListScreen';
import { useReportQueue } from '../../context/ReportQueueContext';
import { useSession } from '../../context/SessionContext';
import { useConfig } from '../../hooks/useConfig';
import { useReports } from '../../hooks/useReports';

const renderReport = (report) => <ReportCard report={report} />;

export default function ReportsScreen() {
  const { t } = useTranslation();
  const { user, isExpired } = useSession();
  const { hasDraft, unsentCount } = useReportQueue();
  const isFeatureOff = useConfig().data?.features.reports === false;
  const reports = useReports();
  const hasOnlyUnsentReports = !reports.data && unsentCount > 0;

  function startReport() {
    router.navigate('/reports/new');
    if (!user) router.navigate('/sign-in');
  }

  return (
    <ListScreen
      eyebrow={t('reports.list.eyebrow')}
      title={t('reports.list.title')}
      feature="reports"
      resource={user && !hasOnlyUnsentReports ? reports : undefined}
      items={reports.items}
      renderItem={renderReport}
      empty={
        <EmptyState
          icon="megaphone"
          tone="warning"
          {...t(user ? 'reports.empty' : 'reports.guest', { returnObjects: true })}
        />
      }
    >
      {isExpired && unsentCount > 0 && (
        <Banner message={t('reports.list.expired')} onPress={() => router.navigate('/sign-in')} />
      )}
      {isFeatureOff ? (
        <Banner message={t('common.errors.feature_disabled')} />
      ) : (
        <Button
          icon={hasDraft ? 'create' : 'add'}
          label={t(hasDraft ? 'reports.list.resume' : 'reports.list.new')}
          onPress={startReport}
        />
      )}
    </ListScreen>
  );
}
