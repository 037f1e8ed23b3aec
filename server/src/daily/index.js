export const dailyFeature = {};
