import { FEATURE_NAMES } from '@kapualj/domain/config';
import { sql } from '../database/sql.js';
import { sanitizeRichText } from '../html/rich-text.js';
import { ApiError } from '../http/api-error.js';

// Free tickets need no payment service, so `ticketSales` is not listed.
const GATEWAY_FEATURES = ['transport', 'weather', 'rates'];

const hasRequiredGateway = (gateways, name) => !GATEWAY_FEATURES.includes(name) || name in gateways;

export async function getDistrictSettings({ database }) {
  const { content, version } = await database.queryRow(sql`SELECT * FROM district_settings`);
  return { ...content, version };
}

export async function saveDistrictSettings(context, { version, ...content }) {
  const legalPages = Object.fromEntries(
    Object.entries(content.legalPages).map(([name, html]) => [
      name,
      sanitizeRichText(context.settings, html),
    ]),
  );
  const updatedCount = await context.database.execute(sql`
    UPDATE district_settings SET content = ${{ ...content, legalPages }}, version = version + 1
    WHERE version = ${version}`);
  if (updatedCount === 0)
    throw new ApiError(409, 'version_conflict', `version ${version} is stale`);
  return getDistrictSettings(context);
}

/** For each feature name, whether staff have it switched on and its gateway is configured. */
export async function getEnabledFeatures({ database, gateways }) {
  const { features } = await database.queryRow(sql`SELECT features FROM district_settings`, {
    name: 'get_features',
  });
  return Object.fromEntries(
    FEATURE_NAMES.map((name) => [name, features[name] && hasRequiredGateway(gateways, name)]),
  );
}

export async function assertFeatureEnabled(context, name) {
  if (!(await getEnabledFeatures(context))[name]) {
    throw new ApiError(403, 'feature_disabled', `The feature ${name} is switched off`);
  }
}
