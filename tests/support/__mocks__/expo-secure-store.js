import { addResetHandler } from '../device';

export const valuesByKey = new Map();
addResetHandler(() => valuesByKey.clear());

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
export const getItemAsync = jest.fn(async (key) => valuesByKey.get(key) ?? null);
export const setItemAsync = jest.fn(async (key, value) => void valuesByKey.set(key, value));
