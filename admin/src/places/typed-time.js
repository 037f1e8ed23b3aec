const TYPED_TIME = /^(\d{1,2})(?:[:., ]?(\d{2}))?$/;

/** `9`, `9.30` or `930` as `HH:mm`. Other text is returned as it is, for the schema to refuse. */
function normalizeTime(text) {
  const [, hour, minute = '00'] = text.trim().match(TYPED_TIME) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}` : text;
}

export const normalizeTimes = (hours) =>
  hours.map(({ weekday, open, close }) => ({
    weekday,
    open: normalizeTime(open),
    close: normalizeTime(close),
  }));
