import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';

import { ExploreScreen } from '~/screens/explore/ExploreScreen';
import { SpeciesScreen } from '~/screens/species/SpeciesScreen';
import { SpeciesSearchScreen } from '~/screens/speciesSearch/SpeciesSearchScreen';

const Stack = createNativeStackNavigator();

export function renderRoute(name: 'Explore' | 'Species' | 'SpeciesSearch', params?: object): void {
  render(
    <NavigationContainer initialState={{ routes: [{ name, params }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Explore" component={ExploreScreen} />
        <Stack.Screen name="Species" component={SpeciesScreen} />
        <Stack.Screen name="SpeciesSearch" component={SpeciesSearchScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}
