export const createWeatherGateway = () => ({});
