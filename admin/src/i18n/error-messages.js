import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS, MAX_IMPORT_BYTES } from '@kapualj/domain/limits';
import { SIGN_IN_LOCK_MINUTES } from '@kapualj/domain/staff';

const UNKNOWN_ERROR_MESSAGE =
  'Váratlan hiba történt. Próbálja újra, és ha megismétlődik, szóljon az üzemeltetőnek.';
const UNAVAILABLE_MESSAGE =
  'A szolgáltatás átmenetileg nem érhető el. Próbálja újra egy perc múlva.';

const formatMegabytes = (byteCount) => `${byteCount / 2 ** 20} MB`;

const messagesByCode = new Map();

export function registerErrorMessages(messages = {}) {
  for (const [code, message] of Object.entries(messages)) messagesByCode.set(code, message);
}

/** The text for an API error code or a schema refinement code. */
export const getErrorMessage = (code, fallback = UNKNOWN_ERROR_MESSAGE) =>
  messagesByCode.get(code) ?? fallback;

registerErrorMessages({
  network_error: 'Nincs kapcsolat a kiszolgálóval. Ellenőrizze az internetet, majd próbálja újra.',
  unavailable: UNAVAILABLE_MESSAGE,
  overloaded: UNAVAILABLE_MESSAGE,
  rate_limited: 'Túl sok kérés érkezett rövid idő alatt. Próbálja újra egy perc múlva.',
  unauthorized: 'A munkamenet lejárt. Jelentkezzen be újra.',
  invalid_credentials:
    'Az e-mail-cím, a jelszó vagy a kód hibás. Egy kód csak egyszer használható: várja meg a következőt.',
  sign_in_throttled: `Túl sok volt a sikertelen belépés. Próbálja újra ${SIGN_IN_LOCK_MINUTES} perc múlva.`,
  invalid_totp_format: 'A kód hat számjegyből áll.',
  invalid_totp_code:
    'A kód nem egyezik. Írja be az éppen látható kódot, és ellenőrizze a telefon óráját.',
  invalid_setup_link:
    'Ez a link lejárt, vagy már felhasználták. Kérjen újat egy adminisztrátortól.',
  forbidden: 'Ehhez nincs jogosultsága. Kérjen hozzáférést egy adminisztrátortól.',
  not_found: 'Ez a tétel nem található. Lehet, hogy közben törölték.',
  feature_disabled: 'Ez a szolgáltatás ki van kapcsolva a beállításokban.',
  validation_failed: 'Néhány adat hibás. Javítsa a megjelölt mezőket.',
  version_conflict: 'Ezt közben valaki más is módosította, ezért nem írtuk felül.',
  already_created:
    'Az előző mentés mégis sikerült. Keresse meg a listában, és ott szerkessze tovább.',
  body_too_large: 'A tartalom túl hosszú. Rövidítse le, majd mentse újra.',
  file_too_large: `A fájl túl nagy. Kép legfeljebb ${formatMegabytes(MAX_IMAGE_BYTES)}, más fájl legfeljebb ${formatMegabytes(MAX_IMPORT_BYTES)} lehet.`,
  image_too_large: `A kép túl nagy. Legfeljebb ${formatMegabytes(MAX_IMAGE_BYTES)} és ${MAX_IMAGE_PIXELS / 1e6} megapixel lehet.`,
  not_an_image: 'Ez a fájl nem kép. JPEG, PNG, WebP, GIF vagy HEIC képet válasszon.',
  end_before_start: 'A befejezés legyen később, mint a kezdés.',
  year_out_of_range: 'Az évszám 2000 és 2199 között lehet.',
});
