import { t } from 'i18next';

import type { Job } from '~/lib/job';
import { getDisplayName } from '~/lib/taxon';
import { getVerdict, toPercent, type Verdict } from '~/lib/verdict';
import { showNotification } from '~/platform/notifications';

import { logUnexpectedError } from './errorMessages';
import { checkFollowsIfDue } from './followChecks';
import { sendDueJobs } from './jobSender';
import { usePreferenceStore } from './preferences';
import { openStorage } from './startup';
import { sendPendingDeletions } from './wipe';

function describeVerdict({ kind, answer }: Verdict): string {
  if (answer === null) {
    return t(`identify.result.${kind}`);
  }
  const { taxon, confidence } = answer;
  return t(`system.notifications.${kind}`, {
    name: kind === 'species' ? getDisplayName(taxon) : taxon.scientificName,
    rank: t(`common.ranks.${taxon.rank}`),
    percent: toPercent(confidence),
  });
}

async function notifyAboutResult({ id, response }: Job): Promise<void> {
  if (response && usePreferenceStore.getState().notificationsEnabled) {
    await showNotification({
      id,
      channel: 'results',
      title: t('system.notifications.resultTitle'),
      body: describeVerdict(getVerdict(response)),
      url: `spoorbook://result/${id}`,
    });
  }
}

async function sendJobsAndNotify(): Promise<void> {
  for (const job of await sendDueJobs()) {
    await notifyAboutResult(job);
  }
}

/** Sends queued Jobs, checks Follows, and retries the backend deletion of an earlier wipe. */
export async function syncInBackground(): Promise<void> {
  await openStorage();
  const tasks = [sendJobsAndNotify(), checkFollowsIfDue(), sendPendingDeletions()];
  // The system suspends the app when this function settles, so a failure must not end it early.
  await Promise.all(tasks.map((task) => task.catch(logUnexpectedError)));
}
