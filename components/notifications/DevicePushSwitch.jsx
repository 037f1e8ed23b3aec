import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { usePush } from '../../context/PushContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/SwitchRow';

export function DevicePushSwitch() {
  const { t } = useTranslation();
  const { isEnabled, isDenied, setEnabled } = usePush();
  return (
    <>
      <SwitchRow
        icon="notifications"
        tone="warning"
        label={t('notifications.settings.device')}
        isOn={isEnabled}
        onChange={setEnabled}
      />
      {isDenied && (
        <>
          <Banner icon="notifications-off" message={t('notifications.settings.denied')} />
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => openSettings()}
          />
        </>
      )}
    </>
  );
}
