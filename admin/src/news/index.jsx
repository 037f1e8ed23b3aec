export const newsFeature = { roles: [] };
