// SQLSTATE: connection failure, deadlock or serialization failure, exhausted resources, lock
// timeout and operator intervention. A retry can succeed after each of them.
const TRANSIENT_ERROR_CODE =
  /^(08...|40...|53...|55P03|57...|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// pg reports these without a code.
const TRANSIENT_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when|Client .* not queryable)/;

export const isTransientError = ({ code, message }) =>
  TRANSIENT_ERROR_CODE.test(code) || TRANSIENT_ERROR_MESSAGE.test(message);
