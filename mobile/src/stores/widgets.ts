import { addHours, parseISO } from 'date-fns';
import { t } from 'i18next';

import { readDatabase } from '~/db/database';
import { findStreak } from '~/db/streak';
import type { EntrySummary } from '~/lib/entry';
import { getPhotoFileName } from '~/lib/photo';
import { createSerialQueue } from '~/lib/serialQueue';
import { getDisplayedStreak, type Streak, toLocalTime } from '~/lib/streak';
import { getDisplayName, hasItalicScientificName } from '~/lib/taxon';
import { formatCalendarDate } from '~/lib/wallClock';
import type { WidgetContent, WidgetState } from '~/lib/widgetContent';
import { updateWidgets } from '~/platform/widgets';

import { subscribeToChanges } from './changes';
import { loadLatestEntry } from './dex';
import { logUnexpectedError } from './errorMessages';

/** Keeps an earlier refresh from finishing after a later one, such as the one after a wipe. */
const enqueueRefresh = createSerialQueue();

function createContent(entry: EntrySummary | undefined, dayCount: number): WidgetContent {
  const streakContent = {
    streakText: t('dex.streak', { count: dayCount }),
    hasStreak: dayCount > 0,
  };
  if (entry === undefined) {
    return {
      ...streakContent,
      title: t('system.widget.emptyTitle'),
      isTitleItalic: false,
      caption: t('system.widget.emptyHint'),
      url: 'spoorbook://identify',
    };
  }
  const { taxon } = entry;
  return {
    ...streakContent,
    title: getDisplayName(taxon),
    isTitleItalic: taxon.commonName === null && hasItalicScientificName(taxon),
    caption: formatCalendarDate(entry.observedAt),
    url: `spoorbook://entry/${entry.id}`,
  };
}

/** The lapse is at a local midnight, except after travel, so the search advances by the hour. */
function findLapseDate(streak: Streak): Date {
  let date = parseISO(streak.lastDay);
  while (getDisplayedStreak(streak, toLocalTime(date)) > 0) {
    date = addHours(date, 1);
  }
  return date;
}

export async function loadWidgetState(): Promise<WidgetState> {
  const [entry, streak] = await Promise.all([loadLatestEntry(), readDatabase(findStreak)]);
  const dayCount = getDisplayedStreak(streak, toLocalTime(new Date()));
  const photoId = entry?.coverPhotoId;
  return {
    content: createContent(entry, dayCount),
    lapse:
      streak && dayCount > 0
        ? { date: findLapseDate(streak), content: createContent(entry, 0) }
        : undefined,
    photoFileName: photoId ? getPhotoFileName(photoId, 'thumbnail') : undefined,
  };
}

function refreshWidgets(): void {
  enqueueRefresh(() => updateWidgets(loadWidgetState)).catch(logUnexpectedError);
}

/** Refreshes the widgets now and after each change to the Dex, including a restore and a wipe. */
export function startWidgetUpdates(): () => void {
  refreshWidgets();
  return subscribeToChanges(['entries'], refreshWidgets);
}
