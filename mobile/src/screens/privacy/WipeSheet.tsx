import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { TextField } from '~/components/ui/TextField';

interface WipeSheetProps {
  isWiping: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function WipeSheet({ isWiping, onConfirm, onClose }: WipeSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const word = t('privacy.wipe.confirmationWord');
  const isConfirmed = text.trim() === word;
  const hasWrongCase = !isConfirmed && text.trim().toUpperCase() === word;
  // The sheet blocks the app during the wipe, so that nothing can be saved and then deleted by it.
  const handleClose = () => {
    if (!isWiping) {
      onClose();
    }
  };
  return (
    <Sheet isVisible isFullHeight title={t('privacy.wipe.label')} onClose={handleClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-4">
        <Text className="text-main">{t('privacy.wipe.warning')}</Text>
        <TextField
          label={t('privacy.wipe.inputLabel', { word })}
          value={text}
          onChangeText={setText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          errorMessage={hasWrongCase ? t('privacy.wipe.inputError', { word }) : undefined}
        />
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('privacy.wipe.label')}
          isDisabled={!isConfirmed}
          isBusy={isWiping}
          onPress={onConfirm}
        />
        <Text variant="caption">{t('privacy.wipe.exportsNote')}</Text>
      </ScrollView>
    </Sheet>
  );
}
