import { isInsideBoundary } from '@kapualj/domain/geo';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext';
import { readLocationStatus } from '../../services/map/user-location';
import { showToast } from '../../utils/toast';

/** `locateUser()` resolves to where the map should go, and says why if that is not the user. */
export function useLocateAction({ requestPosition, openSettings }, district) {
  const { t } = useTranslation();
  const { showDialog } = useDialog();

  async function explainMissingPosition() {
    const status = await readLocationStatus();
    if (status !== 'blocked') {
      const isRefused = status === 'denied' || status === 'undetermined';
      return showToast(t(isRefused ? 'map.location.denied' : 'map.location.unavailable'), {
        type: 'info',
      });
    }
    const isConfirmed = await showDialog({
      icon: 'locate',
      title: t('map.location.deniedTitle'),
      message: t('map.location.blocked'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) openSettings();
  }

  return async function locateUser() {
    const position = await requestPosition();
    if (position && (!district || isInsideBoundary(position, district?.boundary))) return position;
    if (position) showToast(t('map.location.outside'), { type: 'info' });
    else explainMissingPosition();
    return district?.center;
  };
}
