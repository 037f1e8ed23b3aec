export const reportsFeature = { roles: [] };
