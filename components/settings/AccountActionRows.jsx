import { useTranslation } from 'react-i18next';
import { useAccountActions } from '../../hooks/useAccountActions';
import { getErrorMessage } from '../../utils/error-message';
import { Banner } from '../ui/Banner';
import { MenuRow } from '../ui/MenuRow';
import { SectionHeading } from '../ui/SectionHeading';
import { Spinner } from '../ui/Spinner';

export function AccountActionRows() {
  const { t } = useTranslation();
  const { pendingAction, runAction, error } = useAccountActions();
  const getActionProps = (name) => ({
    'aria-busy': pendingAction === name,
    trailing: pendingAction === name ? <Spinner /> : undefined,
    onPress: () => runAction(name),
  });
  return (
    <>
      <MenuRow
        icon="log-out"
        tone="muted"
        label={t('more.signOut.label')}
        {...getActionProps('signOut')}
      />
      <SectionHeading>{t('more.profile.personalData')}</SectionHeading>
      <MenuRow
        icon="download"
        tone="success"
        label={t('more.profile.export')}
        description={t('more.profile.exportHint')}
        {...getActionProps('exportData')}
      />
      <MenuRow
        icon="trash"
        tone="danger"
        label={t('more.deletion.label')}
        {...getActionProps('deleteAccount')}
      />
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}
