import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';

import { answerConfirmation, useDialogStore } from '~/stores/dialog';

/** Shows the pending confirmation as a system alert. */
export function DialogLayer() {
  const { t } = useTranslation();
  const confirmation = useDialogStore((state) => state.confirmation);

  useEffect(() => {
    if (confirmation === null) {
      return;
    }
    const cancelConfirmation = () => answerConfirmation(false);
    Alert.alert(
      confirmation.title,
      confirmation.message,
      [
        {
          text: confirmation.cancelLabel ?? t('common.actions.cancel'),
          style: 'cancel',
          onPress: cancelConfirmation,
        },
        {
          text: confirmation.confirmLabel,
          style: confirmation.isDestructive ? 'destructive' : 'default',
          onPress: () => answerConfirmation(true),
        },
      ],
      { cancelable: true, onDismiss: cancelConfirmation },
    );
  }, [confirmation, t]);

  return null;
}
