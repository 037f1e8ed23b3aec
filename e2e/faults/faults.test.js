import { expect, it } from 'vitest';
import { runFaultScenario } from './scenario.js';

const TIMEOUT_MS = 400_000;

it(
  'loses no seat, forint or report while processes, connections and payments fail',
  { timeout: TIMEOUT_MS },
  async () => {
    const { violations, counts } = await runFaultScenario({
      seed: 1,
      buyerCount: 200,
      seatCount: 60,
      waveCount: 3,
    });
    expect(violations).toEqual([]);
    expect(counts.reportCount).toBe(10);
    expect(counts.ticketCount).toBeGreaterThan(0);
    expect(counts.refundCount).toBeGreaterThan(0);
  },
);
