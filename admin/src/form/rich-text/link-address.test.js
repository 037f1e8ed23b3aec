import { expect, it } from 'vitest';
import { parseLinkAddress } from './link-address.js';

it.each([
  [' www.pelda.hu/ügyek?év=2027 ', 'https://www.pelda.hu/ügyek?év=2027'],
  ['http://pelda.hu', 'http://pelda.hu'],
  ['sajto@pelda.hu', 'mailto:sajto@pelda.hu'],
  ['mailto:sajto@pelda.hu', 'mailto:sajto@pelda.hu'],
  ['+36 (1) 555-0100', 'tel:+3615550100'],
  ['javascript:alert(document.domain)', null],
  ['a honlapon', null],
  ['', null],
])('parses the link address "%s"', (text, expected) => {
  expect(parseLinkAddress(text)).toBe(expected);
});
