import { createHash, randomUUID } from 'node:crypto';

import { FOLLOW_LIMIT_CODE, INSTALL_ID_HEADER, MAX_FOLLOWS_PER_INSTALL } from '@spoorbook/contract';
import request from 'supertest';
import { describe, expect, it } from 'vitest';

import { importRecords } from './support/downloads';
import { Install } from './support/install';
import { dumpRecordTables, setUpRecordsApp } from './support/requests';

const testApp = setUpRecordsApp();
const install = new Install(testApp);
const otherInstall = new Install(testApp);

function addMaximumFollows(): Promise<string[]> {
  return Promise.all(Array.from({ length: MAX_FOLLOWS_PER_INSTALL }, () => install.addFollow()));
}

describe('PUT /follows/{id}', () => {
  it('keeps the new records of a follow that is sent again', async () => {
    const followId = await install.addFollow();
    await importRecords(testApp.pool, [{}]);

    await install.putFollow(followId).expect(204);

    expect(await install.getNewCounts()).toEqual([1]);
  });

  it('replaces the circle of an existing follow', async () => {
    const followId = await install.addFollow();
    await importRecords(testApp.pool, [{}]);

    await install.putFollow(followId, { centreLat: 10 }).expect(204);

    expect(await install.getNewCounts()).toEqual([0]);
  });

  it('stores only a hash of the install ID', async () => {
    await install.addFollow();

    const dump = await dumpRecordTables(testApp);

    expect(dump).toContain(createHash('sha256').update(install.id).digest('hex'));
    expect(dump).not.toContain(install.id);
  });

  it('enforces the limit under concurrent requests', async () => {
    const responses = await Promise.all(Array.from({ length: 40 }, () => install.putFollow()));

    const refusals = responses.filter(({ status }) => status === 409);
    expect(refusals.map(({ body }) => body.error.code)).toEqual(Array(20).fill(FOLLOW_LIMIT_CODE));
    expect(await install.listFollowIds()).toHaveLength(MAX_FOLLOWS_PER_INSTALL);
  });

  it('accepts an existing follow at the limit', async () => {
    const [followId] = await addMaximumFollows();

    await install.putFollow(followId, { radiusKm: 10 }).expect(204);
  });

  it('applies the limit to each install separately', async () => {
    await addMaximumFollows();

    await otherInstall.putFollow().expect(204);
  });

  it.each([{ centreLat: 52.52 }, { radiusKm: 9 }])('rejects %o', async (overrides) => {
    await install.putFollow(randomUUID(), overrides).expect(400);
  });

  it('returns 404 for an unknown taxon', async () => {
    await install.putFollow(randomUUID(), { taxonId: '1' }).expect(404);
  });
});

describe('DELETE /follows', () => {
  it('deletes one follow, and succeeds when repeated', async () => {
    const [deletedId, keptId] = [await install.addFollow(), await install.addFollow()];

    await install.sendRequest('delete', `/follows/${deletedId}`).expect(204);
    await install.sendRequest('delete', `/follows/${deletedId}`).expect(204);

    expect(await install.listFollowIds()).toEqual([keptId]);
  });

  it('deletes every row of the install', async () => {
    await addMaximumFollows();

    await install.sendRequest('delete', '/follows').expect(204);

    expect(await dumpRecordTables(testApp)).toBe('');
  });

  it('does not read an empty id as all follows', async () => {
    await install.sendRequest('delete', '/follows/').expect(404);
  });

  it('names the missing install ID header', async () => {
    const response = await request(testApp.app).delete('/follows').expect(400);

    expect(response.body.error.message).toContain(INSTALL_ID_HEADER);
  });
});

describe("an install that knows the id of another's follow", () => {
  it('cannot read it', async () => {
    const followId = await install.addFollow();

    await otherInstall.sendRequest('get', `/follows/${followId}/records`).expect(404);
    expect(await otherInstall.listFollowIds()).toEqual([]);
  });

  it('cannot change it', async () => {
    const followId = await install.addFollow();
    await importRecords(testApp.pool, [{}]);

    await otherInstall.putFollow(followId, { centreLat: 10 }).expect(204);

    expect(await install.getNewCounts()).toEqual([1]);
  });

  it('cannot delete it', async () => {
    const followId = await install.addFollow();

    await otherInstall.sendRequest('delete', `/follows/${followId}`).expect(204);
    await otherInstall.sendRequest('delete', '/follows').expect(204);

    expect(await install.listFollowIds()).toEqual([followId]);
  });
});
