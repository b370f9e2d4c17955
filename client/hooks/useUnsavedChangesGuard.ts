import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';

interface UnsavedChangesGuard {
  /** Disables the confirmation. Call it after a save or a deletion, before navigating away. */
  allowNavigation: () => void;
}

/** Asks for confirmation before the screen is removed (header button, swipe or back button) while `isDirty`. */
export function useUnsavedChangesGuard(isDirty: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isNavigationAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isNavigationAllowedRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const allowNavigation = useCallback(() => {
    isNavigationAllowedRef.current = true;
  }, []);

  return { allowNavigation };
}
