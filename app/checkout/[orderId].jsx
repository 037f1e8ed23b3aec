import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BrowserView } from '../../components/browser/BrowserView';
import { ClosedOrder } from '../../components/checkout/ClosedOrder';
import { PaymentBar } from '../../components/checkout/PaymentBar';
import { PendingOrder } from '../../components/checkout/PendingOrder';
import { SignInNotice } from '../../components/tickets/SignInNotice';
import { ResourceView } from '../../components/ui/ResourceView';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { usePush } from '../../context/PushContext';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useCheckout } from '../../hooks/useCheckout';
import { invalidatePurchases } from '../../services/orders';
import { showToast } from '../../utils/toast';

export default function CheckoutScreen() {
  const { t } = useTranslation();
  const { api, resources } = useServices();
  const { user } = useSession();
  const { offerPushPermission } = usePush();
  const isFocused = useIsFocused();
  const checkout = useCheckout(useLocalSearchParams().orderId);
  const order = checkout.resource.data;
  const isPaid = order?.status === 'paid';
  const isPending = order?.status === 'pending';

  const showTickets = useEffectEvent(async () => {
    await invalidatePurchases(resources);
    router.dismissTo('/tickets');
    showToast(t('tickets.checkout.paid'));
    offerPushPermission();
  });
  useEffect(() => {
    if (isPaid && isFocused) showTickets();
  }, [isPaid, isFocused]);

  if (checkout.paymentUrl) {
    return (
      <BrowserView
        title={t('tickets.checkout.sheetTitle')}
        url={checkout.paymentUrl}
        returnUrl={api.resolveUrl('/payments/return')}
        onReturn={checkout.closeSheet}
        onClose={() => checkout.closeSheet()}
      />
    );
  }

  function renderContent() {
    if (!user) return <SignInNotice />;
    if (!order) return <ResourceView resource={checkout.resource} />;
    if (isPaid) return <Skeleton />;
    return isPending ? <PendingOrder order={order} /> : <ClosedOrder order={order} />;
  }

  return (
    <Screen
      eyebrow={t('tickets.checkout.eyebrow')}
      title={t('tickets.checkout.title')}
      footer={isPending && <PaymentBar checkout={checkout} />}
    >
      {renderContent()}
    </Screen>
  );
}
