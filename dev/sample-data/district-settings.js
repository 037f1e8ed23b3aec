import {
  getDistrictSettings,
  saveDistrictSettings,
} from '@kapualj/server/config/district-settings';
import { REAL_DATA_DISTRICT, SAMPLE_DISTRICT } from './district.js';

export async function seedDistrictSettings(context, { realDataDirectory }) {
  await saveDistrictSettings(context, {
    ...(await getDistrictSettings(context)),
    ...(realDataDirectory ? REAL_DATA_DISTRICT : SAMPLE_DISTRICT),
  });
}
