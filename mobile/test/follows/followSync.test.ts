import { waitFor } from '@testing-library/react-native';

import { checkFollowsIfDue, checkFollowsNow, startFollowChecks } from '~/stores/followChecks';
import { createFollow, deleteFollow, loadFollows } from '~/stores/follows';
import { syncFollows } from '~/stores/followSync';
import { useNetworkStore } from '~/stores/network';
import { dismissToast, pressToastAction } from '~/stores/toast';

import { BADGER, RED_FOX } from '../../../dev/stand-ins/taxa';
import { getRequests, setScenario, transport } from '../support/standIns';
import { LONDON_AREA } from '../support/userData';

async function createSyncedFollow(): Promise<string> {
  await createFollow(RED_FOX, LONDON_AREA);
  await syncFollows();
  return (await loadFollows())[0]?.id ?? '';
}

function listOperations(): string[] {
  return transport.requestLog.map((request) => request.operation);
}

it('sends nothing for an install with no follows', async () => {
  await checkFollowsIfDue();
  await checkFollowsNow();

  expect(transport.requestLog).toEqual([]);
});

it('rounds the centre before it is sent', async () => {
  await createFollow(RED_FOX, { centre: { lat: 51.5237, lon: -0.1585 }, radiusKm: 10 });
  await syncFollows();

  expect(getRequests('putFollow')).toMatchObject([{ centreLat: 51.5, centreLon: -0.2 }]);
});

it('sends a follow made offline on reconnection', async () => {
  useNetworkStore.setState({ isOnline: false });
  const stopChecks = startFollowChecks();
  await createSyncedFollow();
  expect(transport.requestLog).toEqual([]);

  useNetworkStore.setState({ isOnline: true });

  await waitFor(() => expect(getRequests('putFollow')).toHaveLength(1)).finally(stopChecks);
});

it('sends an offline deletion before a follow that needs its capacity', async () => {
  const followId = await createSyncedFollow();
  useNetworkStore.setState({ isOnline: false });
  await createFollow(BADGER, LONDON_AREA);
  await deleteFollow(followId);
  dismissToast();

  useNetworkStore.setState({ isOnline: true });
  await syncFollows();

  expect(listOperations()).toEqual(['putFollow', 'deleteFollow', 'putFollow']);
});

it('retries a deletion until the backend confirms it', async () => {
  await deleteFollow(await createSyncedFollow());
  setScenario({ deleteFollow: { failure: { reason: 'http', status: 503, message: 'Down' } } });
  await syncFollows();
  setScenario({});

  await syncFollows();
  await syncFollows();

  expect(getRequests('deleteFollow')).toHaveLength(2);
});

it('restores a follow and its unread records on Undo', async () => {
  const followId = await createSyncedFollow();
  await checkFollowsNow();
  const expectedFollows = await loadFollows();
  await deleteFollow(followId);

  pressToastAction();

  await waitFor(async () => expect(await loadFollows()).toEqual(expectedFollows));
  expect(getRequests('deleteFollow')).toEqual([]);
});

it('keeps the limit of 20 under concurrent requests', async () => {
  const results = await Promise.all(
    Array.from({ length: 25 }, (_, index) =>
      createFollow(RED_FOX, { ...LONDON_AREA, radiusKm: 10 + index }),
    ),
  );
  await syncFollows();

  expect(results.filter((result) => result === 'limitReached')).toHaveLength(5);
  expect(getRequests('putFollow')).toHaveLength(20);
});

it('does not store the same taxon and area twice', async () => {
  await createSyncedFollow();

  expect(await createFollow(RED_FOX, LONDON_AREA)).toBe('duplicate');
});

it('retries a rejected follow only at the next check', async () => {
  setScenario({ putFollow: { failure: { reason: 'http', status: 404, message: 'No taxon' } } });
  await createSyncedFollow();
  setScenario({});
  await syncFollows();
  expect(await loadFollows()).toMatchObject([{ syncState: 'rejected' }]);

  await checkFollowsNow();

  expect(await loadFollows()).toMatchObject([{ syncState: 'synced' }]);
});

it('sends a follow again if the backend has lost it', async () => {
  await createSyncedFollow();
  setScenario({ getUpdates: { response: { updates: [], cursor: '2026-01-01T00:00:00.000Z' } } });

  await checkFollowsNow();
  await syncFollows();

  expect(getRequests('putFollow')).toHaveLength(2);
});
