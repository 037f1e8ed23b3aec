export const surveysFeature = { roles: [] };
