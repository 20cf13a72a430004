import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import type { FollowBatch } from '~/lib/follow';
import { subscribeToForeground } from '~/platform/appState';
import { showErrorToast } from '~/stores/errorMessages';
import { markFollowRead } from '~/stores/follows';

/**
 * Splits `batches` by whether they had been read when the screen opened, and marks the unread ones
 * as read while the user can see the screen.
 */
export function useNewBatches(followId: string, batches: FollowBatch[]) {
  const [earlierCursors] = useState(
    () => new Set(batches.filter((batch) => batch.isRead).map((batch) => batch.response.cursor)),
  );
  const newestUnreadCursor = batches.find((batch) => !batch.isRead)?.response.cursor;

  useFocusEffect(
    useCallback(() => {
      if (newestUnreadCursor === undefined) {
        return undefined;
      }
      const markRead = () =>
        void markFollowRead(followId, newestUnreadCursor).catch(showErrorToast);
      // A background check can add a batch while this screen is mounted.
      if (AppState.currentState !== 'background') {
        markRead();
      }
      return subscribeToForeground(markRead);
    }, [followId, newestUnreadCursor]),
  );

  return {
    newBatches: batches.filter((batch) => !earlierCursors.has(batch.response.cursor)),
    earlierBatches: batches.filter((batch) => earlierCursors.has(batch.response.cursor)),
  };
}
