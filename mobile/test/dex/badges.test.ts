import type { BadgeCode } from '~/lib/badge';
import { loadAchievements, useNewBadgeStore } from '~/stores/badges';
import { subscribeToChanges } from '~/stores/changes';
import { startDayRolloverMonitor } from '~/stores/dayRollover';
import { deleteEntryPermanently } from '~/stores/entries';
import { cacheTaxon } from '~/stores/taxonSearch';

import { addSighting, createSpecies, readLifeList, setClock, submitForm } from './support';
import { CANIDAE, RED_FOX } from '../../../dev/stand-ins/taxa';

afterEach(() => jest.useRealTimers());

async function readBadge(code: BadgeCode) {
  const badge = (await loadAchievements()).badges.find((candidate) => candidate.code === code);
  return { count: badge?.count, isEarned: Boolean(badge?.earnedAt) };
}

async function addSpecies(speciesCount: number, getFamilyName = (_index: number) => 'Canidae') {
  for (let index = 0; index < speciesCount; index++) {
    await addSighting(createSpecies(`Species ${index}`, getFamilyName(index)));
  }
}

test('announces a badge only when it is earned', async () => {
  await addSighting(RED_FOX);
  expect(useNewBadgeStore.getState().codes).toEqual(['firstFind']);
  await addSighting(RED_FOX);
  expect(useNewBadgeStore.getState().codes).toEqual([]);
});

test('keeps a badge after its entry is deleted', async () => {
  await deleteEntryPermanently(await addSighting(RED_FOX));
  expect(await readBadge('firstFind')).toEqual({ count: 1, isEarned: true });
});

test('earns "Ten species" with the tenth species', async () => {
  await addSpecies(10);
  expect(await readBadge('tenSpecies')).toEqual({ count: 10, isEarned: true });
});

test('does not count a higher rank or a repeat towards "Ten species"', async () => {
  await addSpecies(9);
  await addSpecies(1);
  await addSighting(CANIDAE);
  expect(await readBadge('tenSpecies')).toEqual({ count: 9, isEarned: false });
});

test.each([
  [4, false],
  [5, true],
])('with %i families, "Family collector" is earned: %s', async (count, isEarned) => {
  await addSpecies(count, (index) => `Family${index}`);
  expect(await readBadge('familyCollector')).toEqual({ count, isEarned });
});

test.each([
  [6, false],
  [7, true],
])('after %i consecutive days, "Week streak" is earned: %s', async (count, isEarned) => {
  for (let day = 1; day <= count; day++) {
    setClock(`2026-05-0${day}T12:00:00`);
    await addSighting(RED_FOX);
  }
  expect(await readBadge('weekStreak')).toEqual({ count, isEarned });
});

describe('a taxon that gains a TSN', () => {
  const provisionalFox = { ...RED_FOX, id: 'sb-vulpes-vulpes' };
  beforeEach(async () => {
    await addSighting(provisionalFox);
    await addSighting({ ...RED_FOX, formerIds: [provisionalFox.id] });
  });

  test('is one species in the life list', async () => {
    expect(await readLifeList()).toMatchObject([{ taxon: { id: RED_FOX.id }, entryCount: 2 }]);
  });

  test('counts once towards "Ten species"', async () => {
    expect((await readBadge('tenSpecies')).count).toBe(1);
  });

  test('absorbs a draft that still has the former id', async () => {
    await cacheTaxon(provisionalFox);
    await submitForm({}, { taxon: provisionalFox });
    expect(await readLifeList()).toMatchObject([{ entryCount: 3 }]);
  });
});

describe('the streak', () => {
  test('counts the days of saving, not the dates of the sightings', async () => {
    setClock('2026-05-10T12:00:00');
    await addSighting(RED_FOX, { date: '2026-05-09' });
    await addSighting(RED_FOX, { date: '2026-05-10' });
    expect((await loadAchievements()).currentStreak).toBe(1);
  });

  test('is not extended by an edit', async () => {
    setClock('2026-05-10T12:00:00');
    const entryId = await addSighting(RED_FOX);
    setClock('2026-05-11T12:00:00');
    await submitForm({ entryId }, { note: 'Edited' });
    expect((await loadAchievements()).currentStreak).toBe(1);
  });

  test('is refreshed once after midnight', () => {
    setClock('2026-05-10T23:55:00');
    const listener = jest.fn();
    const stopFunctions = [startDayRolloverMonitor(), subscribeToChanges(['entries'], listener)];
    jest.advanceTimersByTime(10 * 60_000);
    stopFunctions.forEach((stop) => stop());
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
