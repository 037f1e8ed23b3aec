import englishMessages from 'ra-language-english';
import { expect, test } from 'vitest';
import { frameworkMessages } from './framework-messages.js';

const listEntries = (messages, prefix = '') =>
  Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );

const englishTexts = new Map(listEntries(englishMessages));
const hungarianTexts = new Map(listEntries(frameworkMessages));

test('has exactly the keys of react-admin', () => {
  expect(new Set(hungarianTexts.keys())).toEqual(new Set(englishTexts.keys()));
});

test('leaves no text in English and uses only the placeholders that react-admin fills', () => {
  for (const [key, text] of hungarianTexts) {
    const englishText = englishTexts.get(key);
    for (const [placeholder] of text.matchAll(/%\{\w+\}/g))
      expect(englishText, key).toContain(placeholder);
    if (/\w/.test(text.replaceAll(/%\{\w+\}/g, ''))) expect(text, key).not.toBe(englishText);
  }
});
