import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getNextStatuses, isPhotoAccessRequired, reportInputSchema } from './reports.js';

const descriptionSchema = reportInputSchema.shape.description;

describe('the description rule', () => {
  it('accepts 10 to 1,000 characters, however line breaks and accents are encoded', () => {
    const lengths = fc.constantFrom(2, 9, 10, 11, 999, 1000, 1001);
    const characters = fc.constantFrom('a', 'ő', '🚧', '\n', ' ');
    const texts = lengths.chain((length) =>
      fc.array(characters, { minLength: length - 2, maxLength: length - 2 }),
    );
    fc.assert(
      fc.property(texts, (innerCharacters) => {
        const length = innerCharacters.length + 2;
        const text = `a${innerCharacters.join('')}z`;
        const encodedText = ` ${text.normalize('NFD').replaceAll('\n', '\r\n')}\n`;
        const expectedText = length >= 10 && length <= 1000 ? text : undefined;
        expect(descriptionSchema.safeParse(encodedText).data).toBe(expectedText);
      }),
    );
  });
});

describe('getNextStatuses', () => {
  it('offers every other status but submitted', () => {
    expect(getNextStatuses('resolved')).toEqual(['accepted', 'in_progress', 'rejected']);
    expect(getNextStatuses('submitted')).toHaveLength(4);
  });
});

describe('isPhotoAccessRequired', () => {
  it.each([
    ['road', 0, true, true],
    ['other', 0, true, false],
    ['road', 1, true, false],
    ['road', 0, false, false],
  ])(
    '%s with %i photos and denial %s gives %s',
    (category, photoCount, isAccessDenied, expected) => {
      expect(isPhotoAccessRequired({ category, photoCount, isAccessDenied })).toBe(expected);
    },
  );
});
