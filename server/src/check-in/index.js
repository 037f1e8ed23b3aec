export const checkInFeature = {};
