import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { getDevelopmentDatabaseUrl } from './environment';
import { ConfigurationError } from '../backend/src/configurationError';
import { explainConnectionError, isMissingDatabaseError } from '../backend/src/db/connectionErrors';

/** SQLSTATE insufficient_privilege. */
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.toString();
}

async function runMaintenanceStatement(sql: string): Promise<void> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect().catch((error: unknown) => {
    throw explainConnectionError(error);
  });
  try {
    await client.query(sql);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE_CODE) {
      throw new ConfigurationError(
        `PostgreSQL reports "${error.message}": give the role CREATEDB, as the README shows.`,
      );
    }
    throw error;
  } finally {
    await client.end();
  }
}

export async function createDevelopmentDatabaseIfMissing(): Promise<void> {
  const client = new pg.Client(getDevelopmentDatabaseUrl());
  try {
    await client.connect();
  } catch (error) {
    if (!isMissingDatabaseError(error) || client.database === undefined) {
      throw explainConnectionError(error);
    }
    await runMaintenanceStatement(
      `CREATE DATABASE ${pg.escapeIdentifier(client.database)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name on the development server, as a copy of `templateName`. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `spoorbook_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(
    `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceStatement(`DROP DATABASE IF EXISTS ${name}`),
  };
}
