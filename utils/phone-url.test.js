import { expect, it } from 'vitest';
import { getPhoneUrl } from './phone-url';

it.each([
  ['+36 1 555 0100', 'tel:+3615550100'],
  ['(06-1) 555–0100', 'tel:0615550100'],
  ['06-30/555-0100', 'tel:06305550100'],
  ['Tel.: +36 1 555 0100 / 123-as mellék', 'tel:+3615550100'],
  ['555-0100, 555-0101', 'tel:5550100'],
  ['+43 1 5550100; +36 1 555 0100', 'tel:+4315550100'],
  ['1818', 'tel:1818'],
])('dials the first number of %j', (text, expectedUrl) => {
  expect(getPhoneUrl(text)).toBe(expectedUrl);
});
