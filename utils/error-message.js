import { i18n } from '../locales/i18n';

/** The text of `error.code` from `<feature>.errors`, else from `common.errors`, else a general one. */
export const getErrorMessage = (error, feature = 'common') =>
  i18n.t([
    `${feature}.errors.${error?.code}`,
    `common.errors.${error?.code}`,
    'common.errors.unknown',
  ]);
