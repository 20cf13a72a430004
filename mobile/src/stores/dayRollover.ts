import { millisecondsInMinute } from 'date-fns/constants';

import { toCalendarDate } from '~/lib/wallClock';
import { subscribeToForeground } from '~/platform/appState';

import { publishChange } from './changes';

/** Refreshes the streak and relative date searches when the local date changes. */
export function startDayRolloverMonitor(): () => void {
  let previousDay = toCalendarDate(new Date());
  const checkDay = () => {
    const today = toCalendarDate(new Date());
    if (today !== previousDay) {
      previousDay = today;
      publishChange(['entries']);
    }
  };
  const interval = setInterval(checkDay, millisecondsInMinute);
  const unsubscribe = subscribeToForeground(checkDay);
  return () => {
    clearInterval(interval);
    unsubscribe();
  };
}
