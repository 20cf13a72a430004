import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { PressableRow } from './PressableRow';

interface DeletableRowProps {
  /** Names the item in the delete button's accessible label. */
  itemName: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

function renderSpacer() {
  return <View className="w-20" />;
}

/** A pressable list row. Swiping left reveals a delete button. */
export function DeletableRow({ itemName, onPress, onDelete, children }: DeletableRowProps) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Releasing a swipe also fires the row's onPress.
  const isDraggingRef = useRef(false);
  const [isOpen, setIsOpen] = useState(false);
  // The delete button mounts on the first drag, which keeps long lists cheap to render.
  const [hasDragged, setHasDragged] = useState(false);

  // Swipeable rebuilds its gestures whenever one of these four callbacks changes.
  const markOpen = useCallback(() => setIsOpen(true), []);
  const markClosed = useCallback(() => setIsOpen(false), []);
  const startDrag = useCallback(() => {
    isDraggingRef.current = true;
    setHasDragged(true);
  }, []);
  // A fully dragged row settles before that onPress fires, so the flag is cleared in a later task.
  const endDrag = useCallback(() => {
    setTimeout(() => {
      isDraggingRef.current = false;
    });
  }, []);

  const handlePress = () => {
    if (isDraggingRef.current) {
      return;
    }
    if (isOpen) {
      swipeableRef.current?.close();
    } else {
      onPress();
    }
  };
  const handleDelete = () => {
    // A virtualized list reuses this component for another item.
    swipeableRef.current?.close();
    onDelete();
  };
  const renderDeleteButton = () => (
    <Pressable
      role="button"
      aria-label={t('common.actions.deleteNamed', { name: itemName })}
      aria-hidden={!isOpen}
      disabled={!isOpen}
      onPress={handleDelete}
      className="w-20 items-center justify-center bg-red-600 active:opacity-70"
    >
      <Icon name="trash-outline" size={24} color="white" />
    </Pressable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={hasDragged ? renderDeleteButton : renderSpacer}
      onSwipeableOpenStartDrag={startDrag}
      onSwipeableCloseStartDrag={startDrag}
      onSwipeableWillOpen={markOpen}
      onSwipeableWillClose={markClosed}
      onSwipeableOpen={endDrag}
      onSwipeableClose={endDrag}
    >
      <PressableRow
        accessibilityActions={[{ name: 'delete', label: t('common.actions.delete') }]}
        onAccessibilityAction={() => onDelete()}
        onPress={handlePress}
      >
        {children}
      </PressableRow>
    </Swipeable>
  );
}
