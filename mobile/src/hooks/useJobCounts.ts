import type { JobCounts } from '~/lib/job';
import { loadJobCounts } from '~/stores/jobs';

import { useAsyncData } from './useAsyncData';

export function useJobCounts(): JobCounts | undefined {
  return useAsyncData(loadJobCounts, ['jobs']).data;
}
