import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenErrorBoundary } from '~/components/ScreenErrorBoundary';
import { AboutScreen } from '~/screens/about/AboutScreen';
import { AskScreen } from '~/screens/ask/AskScreen';
import { BadgesScreen } from '~/screens/badges/BadgesScreen';
import { CropScreen } from '~/screens/crop/CropScreen';
import { EntryScreen } from '~/screens/entry/EntryScreen';
import { EntryEditScreen } from '~/screens/entryEdit/EntryEditScreen';
import { FollowCreateScreen } from '~/screens/followCreate/FollowCreateScreen';
import { FollowRecordsScreen } from '~/screens/followRecords/FollowRecordsScreen';
import { FollowsScreen } from '~/screens/follows/FollowsScreen';
import { NotebookScreen } from '~/screens/notebook/NotebookScreen';
import { NotebookPageScreen } from '~/screens/notebookPage/NotebookPageScreen';
import { PrivacyScreen } from '~/screens/privacy/PrivacyScreen';
import { QueueScreen } from '~/screens/queue/QueueScreen';
import { ResultScreen } from '~/screens/result/ResultScreen';
import { SettingsScreen } from '~/screens/settings/SettingsScreen';
import { SimulatorScreen } from '~/screens/simulator/SimulatorScreen';
import { SpeciesScreen } from '~/screens/species/SpeciesScreen';
import { SpeciesSearchScreen } from '~/screens/speciesSearch/SpeciesSearchScreen';
import { startShareIn } from '~/stores/shareIn';

import { linking } from './linking';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  const { t } = useTranslation();
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const openIdentify = () => navigation.navigate('Tabs', { screen: 'Identify' }, { pop: true });
    return isReady ? startShareIn(openIdentify) : undefined;
  }, [isReady, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        // A link to the screen on top reuses its route. The key discards that screen's state.
        screenLayout={({ children, route }) => (
          <ScreenErrorBoundary key={route.path}>{children}</ScreenErrorBoundary>
        )}
        screenOptions={({ route }) => ({
          title: route.name === 'Tabs' ? t('common.appName') : t(`common.screens.${route.name}`),
          // On iOS 26 the back gesture covers the screen by default, and competes with maps and sliders.
          fullScreenGestureEnabled: false,
          headerBackButtonDisplayMode: 'minimal',
          // Only the browser's header reads this option. The native headers have their own margin.
          headerRightContainerStyle: { paddingRight: 12 },
          headerTitleStyle: { fontSize: 18, fontWeight: '600' },
        })}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Ask" component={AskScreen} />
        <Stack.Screen name="Badges" component={BadgesScreen} />
        <Stack.Screen name="Crop" component={CropScreen} />
        <Stack.Screen name="Entry" component={EntryScreen} />
        <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
        <Stack.Screen name="FollowCreate" component={FollowCreateScreen} />
        <Stack.Screen name="FollowRecords" component={FollowRecordsScreen} />
        <Stack.Screen name="Follows" component={FollowsScreen} />
        <Stack.Screen name="Notebook" component={NotebookScreen} />
        <Stack.Screen name="NotebookPage" component={NotebookPageScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Queue" component={QueueScreen} />
        <Stack.Screen name="Result" component={ResultScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Simulator" component={SimulatorScreen} />
        <Stack.Screen name="Species" component={SpeciesScreen} />
        <Stack.Screen name="SpeciesSearch" component={SpeciesSearchScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
