export const placesFeature = { roles: [] };
