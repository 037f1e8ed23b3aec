import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../context/DialogContext';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { cancelOrder } from '../../services/orders';
import { getErrorMessage } from '../../utils/error-message';
import { navigateBack } from '../../utils/navigation';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { InfoRow } from '../ui/InfoRow';
import { OrderSummary } from './OrderSummary';
import { TimeLeft } from './TimeLeft';

export function PendingOrder({ order }) {
  const { t } = useTranslation();
  const services = useServices();
  const { showDialog } = useDialog();
  const getTexts = (name) => t(`tickets.checkout.${name}`, { returnObjects: true });
  const cancellation = useAction(() => cancelOrder(services, order.id).then(navigateBack));

  async function confirmCancellation() {
    const isConfirmed = await showDialog({ ...getTexts('cancelDialog'), isDestructive: true });
    if (isConfirmed) cancellation.runAction();
  }

  return (
    <>
      <TimeLeft expiresAt={order.expiresAt} />
      <OrderSummary order={order} />
      <Card className="gap-3">
        <InfoRow icon="lock-closed" tone="success" {...getTexts('security')} />
        <InfoRow
          icon="document-text"
          tone="purple"
          {...getTexts('terms')}
          onPress={() => router.navigate('/legal/terms')}
        />
      </Card>
      {cancellation.error && (
        <Banner tone="danger" message={getErrorMessage(cancellation.error, 'tickets')} />
      )}
      <Button
        variant="ghost"
        label={t('tickets.checkout.cancel')}
        isLoading={cancellation.isPending}
        onPress={confirmCancellation}
      />
    </>
  );
}
