import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '~/components/ui/Icon';
import { usePalette } from '~/components/ui/usePalette';
import { DexScreen } from '~/screens/dex/DexScreen';
import { ExploreScreen } from '~/screens/explore/ExploreScreen';
import { IdentifyScreen } from '~/screens/identify/IdentifyScreen';
import { MoreScreen } from '~/screens/more/MoreScreen';

import type { TabParamList } from './routes';

/** The default height clips the descenders of the labels. */
const TAB_BAR_HEIGHT = 58;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Identify: 'camera-outline',
  Explore: 'compass-outline',
  Dex: 'paw-outline',
  More: 'menu-outline',
};

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  const getTabOptions = (name: keyof TabParamList): BottomTabNavigationOptions => ({
    title: t(`common.screens.${name}`),
    headerShown: false,
    tabBarIcon: ({ focused }) => (
      <Icon name={TAB_ICONS[name]} size={24} color={focused ? 'accent' : 'caption'} />
    ),
    tabBarActiveTintColor: palette.link,
    tabBarInactiveTintColor: palette.caption,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontSize: 12, lineHeight: 16 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  });

  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name)}>
      <Tab.Screen name="Identify" component={IdentifyScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Dex" component={DexScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
