export const transportFeature = {};
