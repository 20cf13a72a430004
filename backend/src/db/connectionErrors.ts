import { ConfigurationError } from '../configurationError';

const NETWORK_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ETIMEDOUT',
  'EPIPE',
];
/** SQLSTATE admin_shutdown, crash_shutdown, cannot_connect_now and too_many_connections. */
const UNAVAILABLE_CODES = ['57P01', '57P02', '57P03', '53300'];
/** SQLSTATE invalid_authorization_specification and invalid_password. */
const LOGIN_REFUSED_CODES = ['28000', '28P01'];
/** SQLSTATE invalid_catalog_name. */
const MISSING_DATABASE_CODE = '3D000';
/** The `pg` driver reports these failures without an error code. */
const DISCONNECT_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  const code = getErrorCode(error);
  return (
    NETWORK_CODES.includes(code) ||
    UNAVAILABLE_CODES.includes(code) ||
    (error instanceof Error && DISCONNECT_MESSAGE_PATTERN.test(error.message))
  );
}

export function isMissingDatabaseError(error: unknown): boolean {
  return getErrorCode(error) === MISSING_DATABASE_CODE;
}

/** Converts a failed connection attempt into a one-line message that includes the remedy. */
export function explainConnectionError(error: unknown): ConfigurationError {
  const code = getErrorCode(error);
  const cause = error instanceof Error && error.message !== '' ? error.message : code;
  if (LOGIN_REFUSED_CODES.includes(code)) {
    return new ConfigurationError(
      `PostgreSQL refused the login (${cause}): create the role as the README shows, or correct DATABASE_URL.`,
    );
  }
  if (isMissingDatabaseError(error)) {
    return new ConfigurationError(
      `PostgreSQL reports that ${cause}: create it, or correct DATABASE_URL.`,
    );
  }
  return new ConfigurationError(
    `Cannot connect to PostgreSQL (${cause}): start the server, or set DATABASE_URL to its address.`,
  );
}
