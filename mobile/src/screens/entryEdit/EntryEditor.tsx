import type { Taxon } from '@spoorbook/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '~/components/DateField';
import { DraftBanner } from '~/components/DraftBanner';
import { Button } from '~/components/ui/Button';
import { SwitchRow } from '~/components/ui/MenuRow';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { TextField } from '~/components/ui/TextField';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useDraftForm } from '~/hooks/useDraftForm';
import { MAX_NOTE_LENGTH, MAX_PLACE_NAME_LENGTH } from '~/lib/entry';
import { type EntryForm, findEntryErrors, getPhotoChanges } from '~/lib/entryForm';
import { getDisplayName } from '~/lib/taxon';
import { useRootNavigation } from '~/navigation/routes';
import { playSuccessHaptic } from '~/platform/haptics';
import { chooseEntryPhotos, saveEntryForm } from '~/stores/entryForm';
import { showToast } from '~/stores/toast';

import { PhotoField } from './PhotoField';
import { PlaceField } from './PlaceField';
import { TaxonField } from './TaxonField';

export function EntryEditor({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { values, isRestored, updateValues, discardChanges, submitValues } = useDraftForm(form);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const errors = findEntryErrors(values, form.baseValues, new Date());

  const closeEditor = (taxon: Taxon) => {
    const openEntry = () => navigation.navigate('Entry', { entryId: form.entryId });
    // This also removes the Result screen, whose Job the save has consumed.
    const openDex = () => navigation.popTo('Tabs', { screen: 'Dex' });
    if (form.isNew) {
      openDex();
      playSuccessHaptic();
      showToast({
        message: t('dex.form.saved', { name: getDisplayName(taxon) }),
        action: { label: t('dex.form.view'), onPress: openEntry },
      });
      return;
    }
    if (form.jobId === undefined) {
      navigation.goBack();
    } else {
      openDex();
      openEntry();
    }
    showToast({ message: t('dex.form.changesSaved') });
  };

  const saving = useAsyncAction(async () => {
    setHasTriedToSave(true);
    const { taxon } = values;
    if (taxon === null || Object.values(errors).some(Boolean)) {
      showToast({ tone: 'error', message: t('dex.form.hasErrors') });
      return;
    }
    await submitValues(async (submittedValues) => {
      await saveEntryForm(form, submittedValues);
      closeEditor(taxon);
    });
  });

  const photoImport = useAsyncAction(async () => {
    const photos = await chooseEntryPhotos(form, values.photoIds.length);
    updateValues(getPhotoChanges(form, values, photos));
  });

  return (
    <ScrollScreen
      footer={
        <Button
          label={t('common.actions.save')}
          isBusy={saving.isRunning}
          isDisabled={photoImport.isRunning}
          onPress={saving.run}
        />
      }
    >
      {isRestored && <DraftBanner onDiscard={discardChanges} />}
      <View className="gap-4 p-4">
        <TaxonField
          taxon={values.taxon}
          errorMessage={
            hasTriedToSave && errors.taxon ? t('dex.form.errors.taxonMissing') : undefined
          }
          onChange={(taxon) => updateValues({ taxon })}
        />
        <PhotoField
          photoIds={values.photoIds}
          isImporting={photoImport.isRunning}
          onAdd={photoImport.run}
          onChange={(photoIds) => updateValues({ photoIds })}
        />
        <View className="flex-row flex-wrap gap-2">
          <DateField
            className="grow basis-[10rem]"
            mode="date"
            label={t('dex.form.date')}
            value={values.date}
            errorMessage={errors.date && t(`dex.form.errors.${errors.date}`)}
            onChange={(date) => updateValues({ date })}
          />
          <DateField
            className="grow basis-[7rem]"
            mode="time"
            label={t('dex.form.time')}
            value={values.time}
            errorMessage={errors.time && t(`dex.form.errors.${errors.time}`)}
            onChange={(time) => updateValues({ time })}
          />
        </View>
        <PlaceField
          placeName={values.placeName}
          position={values.position}
          errorMessage={
            errors.placeName &&
            t(`dex.form.errors.${errors.placeName}`, { limit: MAX_PLACE_NAME_LENGTH })
          }
          onChange={updateValues}
        />
        <TextField
          multiline
          label={t('dex.form.note')}
          placeholder={t('dex.form.notePlaceholder')}
          hint={t('dex.form.characterCount', {
            length: values.note.length,
            limit: MAX_NOTE_LENGTH,
          })}
          errorMessage={
            errors.note && t(`dex.form.errors.${errors.note}`, { limit: MAX_NOTE_LENGTH })
          }
          value={values.note}
          onChangeText={(note) => updateValues({ note })}
        />
      </View>
      <SwitchRow
        icon="star-outline"
        label={t('dex.entry.favourite')}
        value={values.favourite}
        onChange={(favourite) => updateValues({ favourite })}
      />
    </ScrollScreen>
  );
}
