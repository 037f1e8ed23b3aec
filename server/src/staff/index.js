export const staffFeature = {};
