import { useTranslation } from 'react-i18next';
import { useReportAction } from '../../hooks/useReportAction';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';

export function FollowerNotice({ reportId, onUnfollow }) {
  const { t } = useTranslation();
  const { runAction, isPending, errorText } = useReportAction(reportId, 'unfollow', onUnfollow);
  return (
    <>
      <Text variant="caption">{t('reports.detail.followerNotice')}</Text>
      <FieldError message={errorText} />
      <Button
        variant="secondary"
        label={t('reports.detail.unfollow')}
        isLoading={isPending}
        onPress={() => runAction()}
      />
    </>
  );
}
