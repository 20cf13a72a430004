import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { TabScreen } from '~/components/TabScreen';
import { MenuRow } from '~/components/ui/MenuRow';
import { SectionHeader } from '~/components/ui/SectionHeader';
import { UnreadCount } from '~/components/UnreadCount';
import { useAsyncData } from '~/hooks/useAsyncData';
import { useRootNavigation } from '~/navigation/routes';
import { loadUnreadRecordCount } from '~/stores/follows';

const SECTIONS = [
  {
    name: 'collection',
    rows: [
      { screen: 'Notebook', icon: 'book-outline' },
      { screen: 'Follows', icon: 'notifications-outline' },
      { screen: 'Badges', icon: 'ribbon-outline' },
    ],
  },
  {
    name: 'lookUp',
    rows: [
      { screen: 'SpeciesSearch', icon: 'search-outline' },
      { screen: 'Queue', icon: 'time-outline' },
    ],
  },
  {
    name: 'app',
    rows: [
      { screen: 'Privacy', icon: 'shield-checkmark-outline' },
      { screen: 'Settings', icon: 'settings-outline' },
      { screen: 'About', icon: 'information-circle-outline' },
    ],
  },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const unreadCount = useAsyncData(loadUnreadRecordCount, ['follows']).data ?? 0;
  return (
    <TabScreen title={t('common.screens.More')}>
      <ScrollView contentContainerClassName="pb-6">
        {SECTIONS.map((section) => (
          <View key={section.name}>
            <SectionHeader title={t(`more.sections.${section.name}`)} />
            {section.rows.map(({ screen, icon }) => (
              <MenuRow
                key={screen}
                hasChevron
                icon={icon}
                label={t(`common.screens.${screen}`)}
                caption={t(`more.captions.${screen}`)}
                accessory={screen === 'Follows' && <UnreadCount count={unreadCount} />}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </TabScreen>
  );
}
