export const publicPagesFeature = {};
