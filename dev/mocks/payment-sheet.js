import { formatPriceHuf } from '@kapualj/domain/format';
import escapeHtml from 'escape-html';
import { z } from 'zod';
import { renderMockPage } from './mock-page.js';
import {
  DECLINED_CARD_NUMBER,
  SUCCESSFUL_CARD_NUMBER,
  chargeCard,
  isPaymentOpen,
} from './payment-ledger.js';

const formSchema = z.object({
  cardNumber: z.string().default(''),
  action: z.enum(['pay', 'cancel']).default('pay'),
  isFramed: z.stringbool().default(false),
});

const formatCardNumber = (cardNumber) => cardNumber.match(/\d{4}/g).join(' ');

const renderItem = ({ Quantity, Description, ItemTotal }) =>
  `${Quantity} × ${escapeHtml(Description)}: ${formatPriceHuf(ItemTotal)}`;

const renderCardForm = ({ items, amountHuf }) =>
  renderMockPage(
    'Bankkártyás fizetés',
    `<p><strong>${escapeHtml(items[0].Name)}</strong><br>${items.map(renderItem).join('<br>')}</p>
    <p>Fizetendő: <strong>${formatPriceHuf(amountHuf)}</strong></p>
    <form method="post" onsubmit="this.isFramed.value = parent !== window">
      <input type="hidden" name="isFramed" value="false">
      <label for="cardNumber">Kártyaszám</label>
      <input id="cardNumber" name="cardNumber" inputmode="numeric" autocomplete="off" required
        value="${formatCardNumber(SUCCESSFUL_CARD_NUMBER)}">
      <button>Fizetés</button>
      <button class="secondary" name="action" value="cancel" formnovalidate>Mégsem</button>
    </form>
    <p><small>Sikeres tesztkártya: ${formatCardNumber(SUCCESSFUL_CARD_NUMBER)}<br>
      Elutasított tesztkártya: ${formatCardNumber(DECLINED_CARD_NUMBER)}</small></p>`,
  );

// The browser build cannot observe a frame's redirect, so the page reports the address instead.
const renderFramedRedirect = (url) =>
  renderMockPage(
    'Visszatérés az alkalmazásba',
    `<script data-url="${escapeHtml(url)}">
      parent.postMessage({ url: document.currentScript.dataset.url }, '*');
    </script>`,
  );

function returnToShop(reply, payment, isFramed) {
  const url = new URL(payment.redirectUrl);
  url.searchParams.set('paymentId', payment.id);
  return isFramed ? reply.send(renderFramedRedirect(url.href)) : reply.redirect(url.href, 303);
}

/** The page at a payment's GatewayUrl. Each outcome, a decline too, returns the payer to the shop. */
export function registerPaymentSheet(app, { ledger, callbacks }) {
  const createHandler = (handlePayment) => (request, reply) => {
    const payment = ledger.findPayment(request.query.id);
    reply.type('text/html; charset=utf-8');
    return payment?.items
      ? handlePayment(payment, request, reply)
      : reply.code(404).send(renderMockPage('Ismeretlen fizetés', ''));
  };

  app.get(
    '/Pay',
    createHandler(async (payment) => renderCardForm(payment)),
  );

  app.post(
    '/Pay',
    createHandler(async (payment, request, reply) => {
      const { cardNumber, action, isFramed } = formSchema.parse(request.body ?? {});
      if (isPaymentOpen(payment)) {
        if (action === 'cancel') payment.status = 'Canceled';
        else chargeCard(payment, cardNumber);
        if (!isPaymentOpen(payment)) await callbacks.sendCallback(payment);
      }
      return returnToShop(reply, payment, isFramed);
    }),
  );
}
