export const ordersFeature = {};
