import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { updatePreferences, usePreferenceStore } from '~/stores/preferences';

import { ChoiceGroup } from './ChoiceGroup';
import { LocationRow, NotificationRow } from './PermissionRows';

const CONFIDENCE_DISPLAYS = ['percentage', 'percentageWithWords'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const preferences = usePreferenceStore();
  const update = useAsyncAction(updatePreferences);
  return (
    <ScrollScreen>
      <SectionHeader title={t('more.settings.permissions')} />
      <LocationRow />
      <NotificationRow />
      <ChoiceGroup
        title={t('more.settings.confidenceHeading')}
        options={CONFIDENCE_DISPLAYS.map((value) => ({
          value,
          label: t(`more.settings.confidence.${value}`),
          caption: t(`more.settings.confidenceExample.${value}`),
        }))}
        selectedValue={preferences.confidenceDisplay}
        onSelect={(confidenceDisplay) => update.run({ confidenceDisplay })}
      />
      <ChoiceGroup
        title={t('more.settings.themeHeading')}
        options={THEMES.map((value) => ({ value, label: t(`more.settings.theme.${value}`) }))}
        selectedValue={preferences.theme}
        onSelect={(theme) => update.run({ theme })}
      />
    </ScrollScreen>
  );
}
