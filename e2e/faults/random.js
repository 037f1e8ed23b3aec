import { createHash } from 'node:crypto';

/** A sequence that depends only on `seed` and `streamName`, not on how the actors interleave. */
export function createRandom(seed, streamName) {
  let drawCount = 0;
  function drawInteger(minimum, maximum) {
    drawCount += 1;
    const digest = createHash('sha256').update(`${seed} ${streamName} ${drawCount}`).digest();
    return minimum + (digest.readUInt32BE() % (maximum - minimum + 1));
  }
  return { drawInteger, drawItem: (items) => items[drawInteger(0, items.length - 1)] };
}
