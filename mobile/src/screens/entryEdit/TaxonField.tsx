import type { Taxon } from '@spoorbook/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { TaxonPicker } from '~/components/TaxonPicker';
import { TaxonRow } from '~/components/TaxonRow';
import { Button } from '~/components/ui/Button';
import { FieldError } from '~/components/ui/FieldError';
import { Text } from '~/components/ui/Text';

interface TaxonFieldProps {
  taxon: Taxon | null;
  errorMessage: string | undefined;
  onChange: (taxon: Taxon) => void;
}

export function TaxonField({ taxon, errorMessage, onChange }: TaxonFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  return (
    <View className="gap-1">
      <Text className="font-medium">{t('dex.form.animal')}</Text>
      {taxon === null ? (
        <Button
          variant="secondary"
          icon="search-outline"
          label={t('dex.form.chooseAnimal')}
          onPress={openPicker}
        />
      ) : (
        <Pressable
          role="button"
          onPress={openPicker}
          className="rounded-lg border border-outline bg-surface active:bg-inset"
        >
          <TaxonRow
            taxon={taxon}
            trailing={<Text className="font-semibold text-link">{t('dex.form.change')}</Text>}
          />
        </Pressable>
      )}
      <FieldError message={errorMessage} />
      <TaxonPicker
        isVisible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onChange}
      />
    </View>
  );
}
