import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createTicketCode, parseTicketCode } from './tickets.js';

describe('parseTicketCode', () => {
  it.each(['7K4M-92QD', '7k4m92qd', ' 7k4m 92qd\n', '7K4M – 92QD', '7K4M\u201192QD', '7k4m_92qd'])(
    'reads %j',
    (text) => expect(parseTicketCode(text)).toBe('7K4M-92QD'),
  );

  it.each(['', '7K4M-92Q', '7K4M-92QDX', '7K4M-92OD', 'Kovács Béla'])('refuses %j', (text) =>
    expect(parseTicketCode(text)).toBeNull(),
  );

  it('accepts every generated code, and none has a symbol that can be misread', () => {
    fc.assert(
      fc.property(fc.infiniteStream(fc.nat()), (numbers) => {
        const code = createTicketCode((length) => numbers.next().value % length);
        expect(parseTicketCode(code)).toBe(code);
        expect(code).not.toMatch(/[0O1ILYZ]/);
      }),
    );
  });
});
