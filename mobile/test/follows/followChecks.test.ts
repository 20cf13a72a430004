import { dismissNotificationAsync, scheduleNotificationAsync } from 'expo-notifications';
import fc from 'fast-check';

import { deleteDatabase } from '~/db/database';
import { isCheckDue } from '~/lib/follow';
import { RequestError } from '~/lib/requestError';
import { getApiClients } from '~/stores/apiClients';
import { logUnexpectedError } from '~/stores/errorMessages';
import { checkFollowsIfDue, checkFollowsNow, refreshFollow } from '~/stores/followChecks';
import { createFollow, loadFollows, loadUnreadRecordCount, markFollowRead } from '~/stores/follows';
import { syncFollows } from '~/stores/followSync';
import { updatePreferences } from '~/stores/preferences';

import { BADGER, RED_FOX } from '../../../dev/stand-ins/taxa';
import { getRequests, setScenario } from '../support/standIns';
import { LONDON_AREA } from '../support/userData';

/** Replaces the stand-in's records. Import number N has index time N and one record per follow. */
function simulateImports(followIds: string[]) {
  const backend = { importCount: 0, beforeRecordsRequest: () => {} };
  const getCursor = () => new Date(backend.importCount).toISOString();
  const countRecords = (since?: string) => backend.importCount - new Date(since ?? 0).getTime();
  const followApi = getApiClients().follow;
  followApi.getUpdates = async (since) => ({
    updates: followIds.map((followId) => ({ followId, newCount: countRecords(since) })),
    cursor: getCursor(),
  });
  followApi.getFollowRecords = async (_followId, since) => {
    backend.beforeRecordsRequest();
    const total = countRecords(since);
    return { records: [], points: [], taxa: {}, credits: [], total, cursor: getCursor() };
  };
  return backend;
}

async function createFollows(...taxa: (typeof RED_FOX)[]): Promise<string[]> {
  for (const taxon of taxa) {
    await createFollow(taxon, LONDON_AREA);
  }
  await syncFollows();
  return (await loadFollows()).map((follow) => follow.id);
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [undefined, true],
  ['2026-06-01T00:00:00.001Z', false],
  ['2026-06-01T00:00:00.000Z', true],
  ['2026-06-02T00:00:00.000Z', true],
])('at noon on 1 June, with the last check at %s, isCheckDue is %s', (lastCheckedAt, expected) => {
  expect(isCheckDue(lastCheckedAt, new Date('2026-06-01T12:00:00.000Z'))).toBe(expected);
});

it('checks once when the app and the background task both ask', async () => {
  await createFollows(RED_FOX);

  await Promise.all([checkFollowsIfDue(), checkFollowsIfDue()]);

  expect(getRequests('getUpdates')).toHaveLength(1);
});

it('stays due after a failed check', async () => {
  await createFollows(RED_FOX);
  setScenario({ getUpdates: { failure: { reason: 'timeout', message: 'Timeout' } } });
  await checkFollowsIfDue();
  setScenario({});

  await checkFollowsIfDue();

  expect(await loadUnreadRecordCount()).toBe(3);
});

it('counts each record exactly once, whatever the order of imports, checks and failures', async () => {
  const stepArbitrary = fc.record({
    importCount: fc.nat({ max: 2 }),
    action: fc.constantFrom('check', 'open'),
    recordsRequestEvents: fc.array(fc.constantFrom('none', 'import', 'failure'), { maxLength: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      await deleteDatabase();
      const followIds = await createFollows(RED_FOX, BADGER);
      const backend = simulateImports(followIds);
      let events: string[] = [];
      backend.beforeRecordsRequest = () => {
        const event = events.shift();
        backend.importCount += Number(event === 'import');
        if (event === 'failure') {
          throw new RequestError({ reason: 'network', message: 'Network Error' });
        }
      };

      for (const step of steps) {
        backend.importCount += step.importCount;
        events = [...step.recordsRequestEvents];
        const task =
          step.action === 'check' ? checkFollowsNow() : refreshFollow(followIds[0] ?? '');
        await task.catch(logUnexpectedError);
      }
      events = [];
      await checkFollowsNow();

      const unreadCounts = (await loadFollows()).map((follow) => follow.unreadCount);
      expect(unreadCounts).toEqual([backend.importCount, backend.importCount]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

it('keeps records unread that arrive after the batch that was read', async () => {
  const [followId = ''] = await createFollows(RED_FOX);
  const backend = simulateImports([followId]);
  backend.importCount = 2;
  await checkFollowsNow();
  backend.importCount = 3;
  await checkFollowsNow();

  await markFollowRead(followId, new Date(2).toISOString());

  expect(await loadUnreadRecordCount()).toBe(1);
});

describe('notifications', () => {
  beforeEach(() => updatePreferences({ notificationsEnabled: true }));

  it('shows one for each follow with new records, with a link to that follow', async () => {
    await createFollows(RED_FOX, BADGER);

    await checkFollowsNow();
    await checkFollowsNow();

    expect(jest.mocked(scheduleNotificationAsync).mock.calls.flat()).toMatchObject(
      (await loadFollows()).map(({ id, taxon }) => ({
        identifier: id,
        content: {
          title: taxon.commonName,
          body: '3 new records in an area you follow',
          data: { url: `spoorbook://follow/${id}` },
        },
      })),
    );
  });

  it('shows none when the setting is off', async () => {
    await updatePreferences({ notificationsEnabled: false });
    await createFollows(RED_FOX);

    await checkFollowsNow();

    expect(scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('dismisses the notification of a follow that is read', async () => {
    const [followId = ''] = await createFollows(RED_FOX);
    await checkFollowsNow();

    await markFollowRead(followId, new Date().toISOString());

    expect(dismissNotificationAsync).toHaveBeenCalledWith(followId);
  });
});
