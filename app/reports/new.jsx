import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ReportFlow } from '../../components/reports/ReportFlow';
import { SignInPrompt } from '../../components/session/SignInPrompt';
import { Banner } from '../../components/ui/Banner';
import { ResourceView } from '../../components/ui/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { useReportQueue } from '../../context/ReportQueueContext';
import { useSession } from '../../context/SessionContext';
import { useConfig } from '../../hooks/useConfig';

export default function NewReportScreen() {
  const { t } = useTranslation();
  const { refusedId } = useLocalSearchParams();
  const { user } = useSession();
  const { isRestored } = useReportQueue();
  const config = useConfig();
  const isFeatureOn = config.data?.features.reports;

  if (user && isRestored && isFeatureOn) {
    return (
      <ReportFlow
        key={user.id}
        userId={user.id}
        district={config.data.district}
        refusedId={refusedId}
      />
    );
  }
  return (
    <Screen eyebrow={t('reports.list.eyebrow')} title={t('reports.flow.title')}>
      {user ? (
        <ResourceView resource={config}>
          {() => !isFeatureOn && <Banner message={t('common.errors.feature_disabled')} />}
        </ResourceView>
      ) : (
        <SignInPrompt icon="megaphone" {...t('reports.guest', { returnObjects: true })} />
      )}
    </Screen>
  );
}
