import fc from 'fast-check';
import { expect, it } from 'vitest';
import { scrubCrashReport } from './scrub-crash-report';

const createEvent = (text) => ({
  message: text,
  user: { email: text },
  request: { url: text },
  extra: { text },
  breadcrumbs: [{ message: text }],
  exception: { values: [{ type: 'Error', value: `Failed for ${text} twice` }] },
});

it('removes tokens, e-mail addresses, positions and queries from every field', () => {
  const secrets = fc.oneof(
    fc
      .uint8Array({ minLength: 32, maxLength: 32 })
      .map((bytes) => Buffer.from(bytes).toString('base64url')),
    fc.constantFrom(
      'minta.anna+kapu@example.com',
      'kovács@példa.hu',
      '?q=adohatralek',
      '#idToken=a.b.c',
    ),
    fc.integer({ min: 16_000_000, max: 49_000_000 }).map((value) => (value / 1e6).toFixed(5)),
  );
  fc.assert(
    fc.property(secrets, (secret) => {
      expect(scrubCrashReport(createEvent(secret))).toEqual({
        message: '[redacted]',
        exception: { values: [{ type: 'Error', value: 'Failed for [redacted] twice' }] },
      });
    }),
  );
});

it('keeps an ordinary message and the stack trace', () => {
  const exception = { values: [{ value: "Cannot read 'id' of null", stacktrace: { frames: [] } }] };
  expect(scrubCrashReport({ exception })).toEqual({ exception });
});
