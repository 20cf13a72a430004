import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AreaPicker } from '~/components/map/AreaPicker';
import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import type { Area } from '~/lib/area';
import { saveLastArea } from '~/stores/lastArea';

interface AreaFormProps {
  initialArea: Area | undefined;
  onClose: () => void;
}

function AreaForm({ initialArea, onClose }: AreaFormProps) {
  const { t } = useTranslation();
  const [area, setArea] = useState(initialArea);
  // The sheet closes after a failure too, because it would cover the error toast.
  const saving = useAsyncAction((newArea: Area) => saveLastArea(newArea).finally(onClose));
  return (
    // On Android, a Modal is outside the app's gesture root.
    <GestureHandlerRootView>
      <ScrollView keyboardShouldPersistTaps="handled">
        <AreaPicker initialArea={initialArea} onChange={setArea} />
      </ScrollView>
      <View className="border-t border-outline px-4 py-3">
        <Button
          label={t('explore.useArea')}
          isDisabled={area === undefined}
          onPress={() => area && saving.run(area)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

export function AreaSheet({ isVisible, ...formProps }: AreaFormProps & { isVisible: boolean }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isFullHeight
      title={t('explore.chooseArea')}
      isVisible={isVisible}
      onClose={formProps.onClose}
    >
      <AreaForm {...formProps} />
    </Sheet>
  );
}
