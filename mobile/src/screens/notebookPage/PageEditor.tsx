import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '~/components/DateField';
import { DraftBanner } from '~/components/DraftBanner';
import { Button } from '~/components/ui/Button';
import { MenuRow } from '~/components/ui/MenuRow';
import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { TextField } from '~/components/ui/TextField';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useDraftForm } from '~/hooks/useDraftForm';
import { MAX_PAGE_BODY_LENGTH } from '~/lib/notebookPage';
import { findPageErrors, type PageForm } from '~/lib/pageForm';
import { useRootNavigation } from '~/navigation/routes';
import { deletePageWithUndo, savePageForm } from '~/stores/notebook';
import { showToast } from '~/stores/toast';

import { LinkedEntries } from './LinkedEntries';

export function PageEditor({ form }: { form: PageForm }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { values, isRestored, updateValues, discardChanges, submitValues } = useDraftForm(form);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const errors = findPageErrors(values, new Date());
  const bodyError = hasTriedToSave || errors.body !== 'bodyEmpty' ? errors.body : undefined;

  const saving = useAsyncAction(async () => {
    setHasTriedToSave(true);
    if (Object.values(errors).some(Boolean)) {
      showToast({ tone: 'error', message: t('dex.form.hasErrors') });
      return;
    }
    await submitValues(async (submittedValues) => {
      await savePageForm(form, submittedValues);
      navigation.goBack();
      showToast({ message: t('notebook.saved') });
    });
  });

  const deletion = useAsyncAction(() =>
    submitValues(async () => {
      await deletePageWithUndo(form.pageId);
      navigation.goBack();
    }),
  );

  return (
    <ScrollScreen
      footer={
        <Button label={t('common.actions.save')} isBusy={saving.isRunning} onPress={saving.run} />
      }
    >
      {isRestored && <DraftBanner onDiscard={discardChanges} />}
      <View className="gap-4 px-4 pt-4">
        <DateField
          mode="date"
          label={t('dex.form.date')}
          value={values.date}
          errorMessage={errors.date && t(`dex.form.errors.${errors.date}`)}
          onChange={(date) => updateValues({ date })}
        />
        <TextField
          multiline
          className="min-h-52"
          label={t('notebook.body')}
          placeholder={t('notebook.bodyPlaceholder')}
          errorMessage={
            bodyError && t(`notebook.errors.${bodyError}`, { limit: MAX_PAGE_BODY_LENGTH })
          }
          value={values.body}
          onChangeText={(body) => updateValues({ body })}
        />
      </View>
      <LinkedEntries
        entryIds={values.entryIds}
        onChange={(entryIds) => updateValues({ entryIds })}
      />
      {!form.isNew && (
        <View className="mt-5">
          <MenuRow
            isDestructive
            icon="trash-outline"
            label={t('notebook.deletePage')}
            onPress={deletion.run}
          />
        </View>
      )}
    </ScrollScreen>
  );
}
