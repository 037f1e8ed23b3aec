export const mapFeature = {};
