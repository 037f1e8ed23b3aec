export const topicsFeature = { roles: [] };
