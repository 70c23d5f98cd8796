// Drizzle wraps the driver's error, and puts the query's parameters in its own message.
export const driverError = (error) => (error.query && error.cause ? error.cause : error);

export const violates = (error, constraint) => driverError(error).constraint === constraint;

export const isBadValue = (error) => /^22...$/.test(driverError(error).code);

export const isDeadlock = (error) => driverError(error).code === '40P01';

export function isDatabaseDown(error) {
  const { code, message } = driverError(error);
  return (
    /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/.test(code) ||
    /Connection terminated|not queryable|timeout exceeded when trying to connect/.test(message)
  );
}
