import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '~/components/ui/ScrollScreen';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { formatConfidence } from '~/i18n/formatConfidence';
import type { Preferences } from '~/lib/preferences';
import { updatePreferences, usePreferenceStore } from '~/stores/preferences';

import { ChoiceGroup } from './ChoiceGroup';
import { LocationRow, NotificationRow } from './PermissionRows';

const CONFIDENCE_DISPLAYS = ['percentage', 'percentageWithWords'] as const;
const THEMES = ['system', 'light', 'dark'] as const;
const EXAMPLE_CONFIDENCE = 0.82;

function formatExample(display: Preferences['confidenceDisplay']): string {
  const { percent, words } = formatConfidence(EXAMPLE_CONFIDENCE, display);
  return words === undefined ? percent : `${percent} · ${words}`;
}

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
          caption: t('more.settings.confidenceExample', { example: formatExample(value) }),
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
