import type { IdentifyResponse, Position } from '@spoorbook/contract';

import type { CroppedPhoto } from './photo';
import type { Conclusion } from './verdict';

export type JobStatus = 'queued' | 'sending' | 'done' | 'failed';

export type JobErrorCode =
  | 'unreachable'
  | 'noInternet'
  | 'busy'
  | 'modelLoading'
  | 'modelUnavailable'
  | 'rejected'
  | 'photoUnreadable'
  | 'diskFull';

/** The fields of a Job that change when a send ends without a response. */
export interface JobSchedule {
  status: JobStatus;
  /** The number of failed sends that count towards the retry limit. */
  attempts: number;
  /** Epoch milliseconds at which a queued Job is due. */
  nextAttemptAt: number;
  /** Epoch milliseconds until which a Retry-After header applies, even after a reconnect. */
  retryAfterAt: number;
  errorCode: JobErrorCode | null;
  /** The backend's explanation when `errorCode` is `rejected`. */
  errorMessage: string | null;
}

export interface Job extends JobSchedule {
  id: string;
  photos: CroppedPhoto[];
  /** On the 0.1° grid. Null when location was off. */
  position: Position | null;
  /** Set when the Job re-identifies an existing Entry. */
  entryId: string | null;
  /** ISO 8601, in UTC. */
  createdAt: string;
  /** Set when `status` is `done`. */
  response: IdentifyResponse | null;
}

/** What a list needs to show a Job. */
export interface JobSummary extends JobSchedule, Pick<Job, 'id' | 'entryId' | 'createdAt'> {
  firstPhotoId: string | null;
  photoCount: number;
  /** Set when `status` is `done`. */
  conclusion: Conclusion | null;
  /** True once the user has seen the result. */
  isRead: boolean;
}

export interface JobCounts {
  /** Queued or sending. */
  waiting: number;
  failed: number;
  unread: number;
}

/** The schedule of a new or manually retried Job. */
export const INITIAL_SCHEDULE: JobSchedule = {
  status: 'queued',
  attempts: 0,
  nextAttemptAt: 0,
  retryAfterAt: 0,
  errorCode: null,
  errorMessage: null,
};

/** True if the Job has failed, or is waiting after a failed send. */
export function isRetryable({ status, attempts, errorCode }: JobSchedule): boolean {
  const hasFailedSend = attempts > 0 || errorCode === 'noInternet';
  return status === 'failed' || (status === 'queued' && hasFailedSend);
}
