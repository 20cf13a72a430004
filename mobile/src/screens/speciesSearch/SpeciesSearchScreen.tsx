import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TaxonSearchList } from '~/components/TaxonSearchList';
import type { ScreenProps } from '~/navigation/routes';

export function SpeciesSearchScreen({ navigation }: ScreenProps<'SpeciesSearch'>) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
      <TaxonSearchList
        bottomInset={insets.bottom}
        onSelect={(taxon) => navigation.navigate('Species', { taxonId: taxon.id })}
      />
    </KeyboardAvoidingView>
  );
}
