import { versionSchema } from '@kapualj/domain/common-schemas';
import { districtSettingsSchema } from '@kapualj/domain/config';
import { getDistrictSettings, saveDistrictSettings } from './district-settings.js';

const versionedSettingsSchema = districtSettingsSchema.extend({ version: versionSchema });

export function registerSettingsStaffRoutes(app, context) {
  const config = { roles: ['admin'] };
  const response = { 200: versionedSettingsSchema };

  app.get('/settings', { config, schema: { response } }, () => getDistrictSettings(context));

  app.put(
    '/settings',
    { config, schema: { body: versionedSettingsSchema, response } },
    ({ body }) => saveDistrictSettings(context, body),
  );
}
