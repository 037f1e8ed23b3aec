import { LEGAL_PAGE_NAMES, configSchema, legalPageSchema } from '@kapualj/domain/config';
import { SIGN_IN_PROVIDERS } from '@kapualj/domain/users';
import { z } from 'zod';
import { getDistrictSettings, getEnabledFeatures } from './district-settings.js';

async function getAppConfig(context) {
  const { settings, gateways, districtMap } = context;
  const { name, contacts, links, minimumAppVersion } = await getDistrictSettings(context);
  return {
    district: { name, contacts, center: districtMap.center, boundary: districtMap.boundary },
    links,
    features: await getEnabledFeatures(context),
    signInProviders: SIGN_IN_PROVIDERS.filter((provider) => provider in gateways),
    signInReturnUrl: settings.signInReturnUrl,
    isPaymentAvailable: 'payment' in gateways,
    isPushAvailable: 'push' in gateways,
    minimumAppVersion,
  };
}

export function registerConfigRoutes(app, context) {
  const config = { access: 'public', cache: { tags: ['config'] } };

  app.get('/config', { config, schema: { response: { 200: configSchema } } }, () =>
    getAppConfig(context),
  );

  app.get(
    '/legal-pages/:name',
    {
      config,
      schema: {
        params: z.object({ name: z.enum(LEGAL_PAGE_NAMES) }),
        response: { 200: legalPageSchema },
      },
    },
    async ({ params }) => ({ body: (await getDistrictSettings(context)).legalPages[params.name] }),
  );
}
