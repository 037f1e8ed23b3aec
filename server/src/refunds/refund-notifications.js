import { formatPriceHuf } from '@kapualj/domain/format';
import { createNotifications } from '../notifications/create-notifications.js';

const EXPLANATIONS_BY_REASON = {
  late_payment: 'A fizetés a foglalás lezárulta után érkezett, ezért nem tudtunk jegyet kiadni.',
  event_cancelled: 'Az esemény elmarad, ezért nem tudtunk jegyet kiadni.',
  duplicate_payment: 'Ezt a rendelést már korábban kifizette.',
  wrong_amount: 'A terhelés eltért a rendelés összegétől, ezért nem tudtunk jegyet kiadni.',
};

const notifyBuyer = (transaction, context, userId, message) =>
  createNotifications(transaction, context, {
    recipients: [userId],
    kind: 'order',
    url: '/tickets',
    ...message,
  });

export const notifyPaymentRejected = (transaction, context, { order, reason, amountHuf }) =>
  notifyBuyer(transaction, context, order.userId, {
    title: `Fizetését visszatérítjük: ${order.event.title}`,
    body: `${EXPLANATIONS_BY_REASON[reason]} A levont összeget (${formatPriceHuf(amountHuf)}) visszatérítjük.`,
  });

export const notifyOrderVoided = (transaction, context, { userId, eventTitle }) =>
  notifyBuyer(transaction, context, userId, {
    title: `Jegyeit visszaváltottuk: ${eventTitle}`,
    body: 'A rendelés jegyei belépésre már nem érvényesek.',
  });

export const notifyRefundCompleted = (transaction, context, { userId, eventTitle, amountHuf }) =>
  notifyBuyer(transaction, context, userId, {
    title: `Visszatérítés: ${formatPriceHuf(amountHuf)}`,
    body: `${eventTitle}: az összeget visszatérítettük. A jóváírás néhány munkanapig tarthat.`,
  });
