import { addResetHandler } from '../device';

const SYSTEM_LEVEL = 0.4;
let level = SYSTEM_LEVEL;

export const getBrightnessAsync = jest.fn(async () => level);
export const setBrightnessAsync = jest.fn(async (newLevel) => {
  level = newLevel;
});
const restoreLevel = () => {
  level = SYSTEM_LEVEL;
};
export const restoreSystemBrightnessAsync = jest.fn(async () => restoreLevel());
addResetHandler(restoreLevel);
