import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** Closes an open modal when a link or a share opens another screen, which the modal would cover. */
export function useCloseOnBlur(isOpen: boolean, onClose: () => void): void {
  const navigation = use(NavigationContext);
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => onClose()) : undefined),
    [isOpen, navigation, onClose],
  );
}
