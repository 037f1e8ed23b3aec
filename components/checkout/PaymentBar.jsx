import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../utils/error-message';
import { TotalBar } from './TotalBar';

/** The checkout's next step. It offers a payment only while the order is known to be unpaid. */
export function PaymentBar({ checkout: { resource, payment, statusCheck } }) {
  const { t } = useTranslation();
  const { isExpired } = useSession();
  const isOnline = useIsOnline();
  const order = resource.data;

  function getStep() {
    if (isExpired) {
      const errorMessage = t('common.errors.session_expired');
      return {
        errorMessage,
        label: t('common.signIn'),
        onPress: () => router.navigate('/sign-in'),
      };
    }
    if (statusCheck.isPending) return { label: t('tickets.checkout.check'), isLoading: true };
    if (resource.isOffline && isOnline) {
      const errorMessage = t('tickets.checkout.statusUnknown');
      return {
        errorMessage,
        label: t('tickets.checkout.check'),
        onPress: () => statusCheck.runAction(),
      };
    }
    const isDeclined = order.lastPaymentStatus === 'declined' && !payment.isPending;
    const error = payment.error ?? (isDeclined && { code: 'payment_declined' });
    return {
      errorMessage: error && getErrorMessage(error, 'tickets'),
      label: t(error ? 'common.retry' : 'tickets.checkout.pay'),
      icon: error ? undefined : 'card',
      isLoading: payment.isPending,
      onPress: payment.runAction,
    };
  }

  return <TotalBar items={order.items} {...getStep()} />;
}
