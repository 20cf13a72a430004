import type { Position } from '@spoorbook/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { GeoMap, type GeoMapHandle } from '~/components/map/GeoMap';
import { IconButton } from '~/components/ui/IconButton';
import { Pill } from '~/components/ui/Pill';
import { Text } from '~/components/ui/Text';
import { formatDistance } from '~/lib/quantities';
import { createSquare, MAX_CORNER_COUNT, MIN_CORNER_COUNT } from '~/lib/survey/surveyArea';
import { showToast } from '~/stores/toast';

const SQUARE_SIDES_METRES = [1000, 500, 250];
/** Shows about 2 km across. */
const SURVEY_ZOOM = 14;
/** Further out the map spans more than a survey can, so a tap zooms in and adds no corner. */
const MIN_DRAWING_ZOOM = 10;
const ZOOM_LEVELS_PER_TAP = 3;

interface PolygonEditorProps {
  initialCentre: Position | undefined;
  corners: Position[];
  lines: Position[][] | undefined;
  onChange: (corners: Position[]) => void;
}

export function PolygonEditor({ initialCentre, corners, lines, onChange }: PolygonEditorProps) {
  const { t } = useTranslation();
  const mapRef = useRef<GeoMapHandle>(null);
  const [undoStack, setUndoStack] = useState<Position[][]>([]);
  const [isFinished, setIsFinished] = useState(false);
  const isAddingCorners = !isFinished || corners.length < MIN_CORNER_COUNT;

  const replaceCorners = (newCorners: Position[]) => {
    setUndoStack([...undoStack, corners]);
    onChange(newCorners);
  };
  const undoChange = () => {
    setUndoStack(undoStack.slice(0, -1));
    onChange(undoStack.at(-1) ?? []);
  };
  const finishPolygon = (finalCorners: Position[]) => {
    setIsFinished(true);
    mapRef.current?.setCamera(mapRef.current.getFittingCamera({ corners: finalCorners }));
  };
  const placeSquare = (sideMetres: number) => {
    if (mapRef.current) {
      const square = createSquare(mapRef.current.getCamera().centre, sideMetres);
      replaceCorners(square);
      finishPolygon(square);
    }
  };
  const handleMapPress = (position: Position) => {
    const zoom = mapRef.current?.getCamera().zoom ?? SURVEY_ZOOM;
    if (corners.length === 0 && zoom < MIN_DRAWING_ZOOM) {
      mapRef.current?.setCamera({ centre: position, zoom: zoom + ZOOM_LEVELS_PER_TAP });
    } else if (corners.length >= MAX_CORNER_COUNT) {
      showToast({ message: t('simulator.cornerLimit', { count: MAX_CORNER_COUNT }) });
    } else {
      setIsFinished(false);
      replaceCorners([...corners, position]);
    }
  };

  return (
    <View className="bg-surface">
      <GeoMap
        ref={mapRef}
        label={t('simulator.mapLabel')}
        initialCamera={initialCentre && { centre: initialCentre, zoom: SURVEY_ZOOM }}
        corners={corners}
        lines={lines}
        onPress={isAddingCorners ? handleMapPress : undefined}
        onCornerMove={(movedIndex, position) =>
          replaceCorners(corners.map((corner, index) => (index === movedIndex ? position : corner)))
        }
        className="h-[45vh] min-h-[240px]"
      >
        <View className="absolute left-2 top-5 rounded-full bg-surface shadow-md">
          <IconButton
            variant="plain"
            icon="arrow-undo-outline"
            label={t('common.actions.undo')}
            isDisabled={undoStack.length === 0}
            onPress={undoChange}
          />
          <IconButton
            variant="plain"
            icon="trash-outline"
            label={t('common.actions.clear')}
            isDisabled={corners.length === 0}
            onPress={() => replaceCorners([])}
          />
          {isAddingCorners ? (
            <IconButton
              variant="plain"
              icon="checkmark"
              label={t('common.actions.done')}
              isDisabled={corners.length < MIN_CORNER_COUNT}
              onPress={() => finishPolygon(corners)}
            />
          ) : (
            <IconButton
              variant="plain"
              icon="pencil-outline"
              label={t('simulator.addCorners')}
              onPress={() => setIsFinished(false)}
            />
          )}
        </View>
      </GeoMap>
      <Text variant="caption" className="border-t border-outline px-4 pt-2">
        {t(isAddingCorners ? 'simulator.drawingHint' : 'simulator.editingHint')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 pb-1"
      >
        {SQUARE_SIDES_METRES.map((sideMetres) => (
          <Pill
            key={sideMetres}
            label={t('simulator.square', { side: formatDistance(sideMetres) })}
            onPress={() => placeSquare(sideMetres)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
