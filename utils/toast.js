import Toast from 'react-native-toast-message';
import { announceMessage } from './accessibility';

/** Shows and announces `message`. `type` is 'success', 'error' or 'info'. */
export function showToast(message, { type = 'success', onPress } = {}) {
  Toast.show({ type, text1: message, onPress });
  announceMessage(message);
}
