import pino from "pino";

export function createLogger(level, destination) {
  // TypeORM and pg errors carry the query's parameters and the failing row, which are personal data.
  const serializeError = (error) => ({
    type: error.name,
    message: error.message,
    code: error.code,
    stack: error.stack,
  });
  return pino({ level, serializers: { err: serializeError } }, destination);
}
