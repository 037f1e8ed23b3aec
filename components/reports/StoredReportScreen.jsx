import { REPORT_CATEGORY_LABELS, canReopenReport } from '@kapualj/domain/reports';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useReport } from '../../hooks/useReport';
import { SignInPrompt } from '../session/SignInPrompt';
import { ResourceView } from '../ui/ResourceView';
import { Screen } from '../ui/Screen';
import { FollowerNotice } from './FollowerNotice';
import { ReopenForm } from './ReopenForm';
import { ReportContent } from './ReportContent';
import { ReportTimeline } from './ReportTimeline';

export function StoredReportScreen({ id, onUnfollow }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const resource = useReport(id);
  const { referenceNumber, category, relation, photos = [] } = resource.data ?? {};
  const isFollower = relation === 'follower';

  if (!user) {
    return (
      <Screen title={t('reports.detail.title')}>
        <SignInPrompt icon="megaphone" {...t('reports.guest', { returnObjects: true })} />
      </Screen>
    );
  }
  return (
    <Screen
      eyebrow={[referenceNumber, REPORT_CATEGORY_LABELS[category]].filter(Boolean).join(' · ')}
      title={t(isFollower ? 'reports.followed' : 'reports.detail.title')}
      resource={resource}
    >
      <ResourceView resource={resource} feature="reports">
        {(report) => (
          <>
            <ReportContent report={report} photos={photos.map((url) => ({ url }))} />
            <ReportTimeline statusHistory={report.statusHistory} />
            {isFollower && <FollowerNotice reportId={id} onUnfollow={onUnfollow} />}
            {!isFollower && canReopenReport(report.status) && <ReopenForm reportId={id} />}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
