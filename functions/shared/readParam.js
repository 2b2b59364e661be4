/**
 * Returns the value of a secret or parameter from `firebase-functions/params`, where an unset one
 * reads as empty. Call it during a request: secrets are unavailable while deploying.
 */
export function readParam(param) {
  const value = param.value();
  if (!value) {
    throw new Error(`Missing required configuration value ${param.name}`);
  }
  return value;
}
