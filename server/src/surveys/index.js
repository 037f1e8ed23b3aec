export const surveysFeature = {};
