import { idParamsSchema } from '@kapualj/domain/common-schemas';
import { paymentStartSchema } from '@kapualj/domain/orders';
import { html } from '../html/template.js';
import { createFieldError } from '../http/api-error.js';
import { renderPage } from '../public-pages/layout.js';
import { triggerPaymentCheck } from './check-payment.js';
import { CALLBACK_PATH, RETURN_PATH, startPayment } from './start-payment.js';

// The app closes its payment sheet at this address; a bank's app may open it in the system browser.
const RETURN_PAGE = {
  eyebrow: 'Fizetés',
  title: 'Visszatérhet az alkalmazásba',
  content: html`<p>A fizetés eredményét és a jegyeit a Jegyeim menüpontban találja.</p>`,
  appPath: 'tickets',
};

export function registerPaymentRoutes(app, context) {
  const readPaymentRef = ({ query }) => context.gateways.payment?.readPaymentRef(query);

  app.post(
    '/orders/:id/payments',
    {
      config: { access: 'resident' },
      schema: { params: idParamsSchema, response: { 200: paymentStartSchema } },
    },
    async ({ session, params }) => ({
      paymentUrl: await startPayment(context, session.userId, params.id),
    }),
  );

  // A failed query is answered with 503, so that the payment service repeats the callback.
  app.post(CALLBACK_PATH, { config: { access: 'public' } }, async (request, reply) => {
    const paymentRef = readPaymentRef(request);
    if (!paymentRef) throw createFieldError('querystring', 'expected a payment identifier');
    await triggerPaymentCheck(context, paymentRef);
    return reply.send();
  });

  app.get(RETURN_PATH, { config: { access: 'public' } }, async (request, reply) => {
    const paymentRef = readPaymentRef(request);
    if (paymentRef) {
      await triggerPaymentCheck(context, paymentRef).catch((error) =>
        request.log.warn({ err: error }, 'Payment check after the redirect failed'),
      );
    }
    return reply.type('text/html; charset=utf-8').send(await renderPage(context, RETURN_PAGE));
  });
}
