import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { answerConfirmation, useDialogStore } from '~/stores/dialog';

import { Button } from './ui/Button';
import { Card } from './ui/Card';
import { Text } from './ui/Text';

/** Draws the pending confirmation, because `Alert.alert` does nothing in the browser. */
export function DialogLayer() {
  const { t } = useTranslation();
  const confirmation = useDialogStore((state) => state.confirmation);
  if (confirmation === null) {
    return null;
  }
  const cancelConfirmation = () => answerConfirmation(false);
  return (
    <Modal transparent aria-label={confirmation.title} onRequestClose={cancelConfirmation}>
      <View className="flex-1 items-center justify-center bg-black/40 p-6">
        <Card className="w-full max-w-sm gap-2 p-5 shadow-lg">
          <Text role="heading" variant="title">
            {confirmation.title}
          </Text>
          <Text>{confirmation.message}</Text>
          <View className="mt-3 flex-row flex-wrap justify-end gap-2">
            <Button
              variant="plain"
              label={confirmation.cancelLabel ?? t('common.actions.cancel')}
              onPress={cancelConfirmation}
            />
            <Button
              variant={confirmation.isDestructive ? 'danger' : 'primary'}
              label={confirmation.confirmLabel}
              onPress={() => answerConfirmation(true)}
            />
          </View>
        </Card>
      </View>
    </Modal>
  );
}
