import pino from 'pino';

// Both serializers are allow-lists. URLs carry positions and authorization codes, and the `detail`
// of a PostgreSQL error quotes row values.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
};

export const createLogger = (level, destination) => pino({ level, serializers }, destination);
