import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { createSerialRunner } from '../../utils/create-serial-runner';
import { getErrorMessage } from '../../utils/error-message';
import { showToast } from '../../utils/toast';
import { SwitchRow } from '../ui/SwitchRow';

// Each response holds the whole profile, so an overtaken one would undo a later switch.
const runSerially = createSerialRunner();

/** The switch for the notification preference `name`. It moves at once, and back if saving fails. */
export function PreferenceSwitch({ name, ...rowProps }) {
  const { t } = useTranslation();
  const { user, updateProfile } = useSession();
  const [isOn, setIsOn] = useOptimistic(user.notificationPreferences[name]);

  const savePreference = (value) =>
    startTransition(async () => {
      setIsOn(value);
      await runSerially(() => updateProfile({ notificationPreferences: { [name]: value } })).catch(
        (error) => showToast(getErrorMessage(error), { type: 'error' }),
      );
    });

  const texts = t(`notifications.preferences.${name}`, { returnObjects: true });
  return <SwitchRow {...texts} {...rowProps} isOn={isOn} onChange={savePreference} />;
}
