// A neighbour on the same side of the street is a better guess than a closer number across it.
const OTHER_SIDE_PENALTY = 10;

const normalizeHouseNumber = (text) =>
  text
    .toLowerCase()
    .replace('–', '-')
    .replace(/[\s/.]/g, '');

function parseHouseRange(text) {
  const [, first, last = first] = text.match(/(\d+)(?:\s*[-–]\s*(\d+))?/) ?? [];
  return { first: Number(first), last: Math.max(Number(first), Number(last)) };
}

/** How far apart two house numbers or ranges are along a street; 0 when they overlap. */
export function getHouseNumberGap(firstText, secondText) {
  const left = parseHouseRange(firstText);
  const right = parseHouseRange(secondText);
  const gap = Math.max(0, left.first - right.last, right.first - left.last);
  return left.first % 2 === right.first % 2 ? gap : gap + OTHER_SIDE_PENALTY;
}

/** The entry of `houses` whose number is closest to `houseNumber`, as `{house, isMatch}`. */
export function findClosestHouse(houses, houseNumber) {
  const normalizedNumber = normalizeHouseNumber(houseNumber);
  let closest = null;
  let smallestGap = Infinity;
  for (const house of houses) {
    const gap = getHouseNumberGap(house[0], houseNumber);
    if (gap === 0 && normalizeHouseNumber(house[0]) === normalizedNumber) {
      return { house, isMatch: true };
    }
    if (gap < smallestGap) {
      closest = { house, isMatch: gap === 0 };
      smallestGap = gap;
    }
  }
  return closest;
}
