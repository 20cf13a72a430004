import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { taxonResponseSchema, taxonSearchResponseSchema } from '@spoorbook/contract';
import Papa from 'papaparse';
import request from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';

import { formatError } from '../../src/cli/importReport';
import type { ImportOptions } from '../../src/importers/importer';
import { type ImportReport, runImport } from '../../src/importers/runImport';
import { createTestApp, type TestApp } from '../support/testApp';

export const RED_FOX_ID = '180604';

type Files = Record<string, string | Uint8Array>;

export function formatTable(rows: object[], delimiter = ','): string {
  const columns = [...new Set(rows.flatMap((row) => Object.keys(row)))];
  return `${Papa.unparse(rows, { columns, delimiter, newline: '\n' })}\n`;
}

export function getSkippedCounts(report: ImportReport): Record<string, number> {
  return Object.fromEntries(report.importedFiles.at(-1)?.counts.skippedCountByReason ?? []);
}

export function listFailureMessages(report: ImportReport): string[] {
  return report.failures.map(({ error }) => formatError(error));
}

/**
 * Sets up an app on a database with the starter catalogue. With the scope "file", which is faster,
 * the tests share one database, and each starts with no facts and no imported taxa.
 */
export function setUpImportFixture(scope: 'file' | 'test') {
  const [setUp, tearDown] = scope === 'file' ? [beforeAll, afterAll] : [beforeEach, afterEach];
  let testApp: TestApp;
  let rootDirectory: string;
  const servers: Server[] = [];

  setUp(async () => {
    testApp = await createTestApp();
    rootDirectory = await mkdtemp(path.join(tmpdir(), 'spoorbook-test-'));
  });
  if (scope === 'file') {
    beforeEach(async () => {
      await testApp.pool.query(`
        DELETE FROM facts;
        DELETE FROM taxon_search_names WHERE prominence > 4;
        DELETE FROM taxa WHERE NOT is_starter`);
    });
  }
  tearDown(async () => {
    servers.splice(0).forEach((server) => server.close());
    await testApp.close();
    await rm(rootDirectory, { recursive: true });
  });

  /** Writes `files` to a new directory and returns its path. */
  async function writeFiles(files: Files): Promise<string> {
    const directory = await mkdtemp(path.join(rootDirectory, 'input-'));
    for (const [relativePath, content] of Object.entries(files)) {
      const filePath = path.join(directory, relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
    }
    return directory;
  }

  async function attemptImport(files: Files, options?: Partial<ImportOptions>) {
    return runImport(testApp.pool, [await writeFiles(files)], options);
  }

  async function importFiles(files: Files, options?: Partial<ImportOptions>) {
    const report = await attemptImport(files, options);
    expect(listFailureMessages(report)).toEqual([]);
    return report;
  }

  /** Serves `files` on a loopback port. */
  async function serveFiles(files: Files) {
    const requestedPaths: string[] = [];
    const server = createServer(({ url = '' }, response) => {
      requestedPaths.push(url);
      const content = files[url.slice(1)];
      response.writeHead(content === undefined ? 404 : 200).end(content);
    });
    servers.push(server);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requestedPaths };
  }

  async function getTaxon(taxonId: string) {
    const response = await request(testApp.app).get(`/taxa/${taxonId}`).expect(200);
    return taxonResponseSchema.parse(response.body);
  }

  async function getFactValues(taxonId: string) {
    const { facts } = await getTaxon(taxonId);
    return Object.fromEntries(facts.map(({ topic, value }) => [topic, value]));
  }

  async function searchTaxa(q: string) {
    const response = await request(testApp.app).get('/taxa').query({ q }).expect(200);
    return taxonSearchResponseSchema.parse(response.body).taxa;
  }

  /** Returns a hash of the content of each table. */
  async function hashTables() {
    const { pool } = testApp;
    const tables = await pool.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
    const hashes: Record<string, unknown> = {};
    for (const { tablename } of tables.rows) {
      const { rows } = await pool.query(
        `SELECT sum(hashtextextended(table_row::text, 0)) FROM ${tablename} table_row`,
      );
      hashes[tablename] = rows[0].sum;
    }
    return hashes;
  }

  return {
    getApp: () => testApp,
    writeFiles,
    attemptImport,
    importFiles,
    serveFiles,
    getTaxon,
    getFactValues,
    searchTaxa,
    hashTables,
  };
}
