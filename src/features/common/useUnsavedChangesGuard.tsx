import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuard {
  /** The screen must render this. */
  discardSheet: ReactNode;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before Back, the Android back button or the iOS swipe discards unsaved changes. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(data.action);
    setBlockedAction(data.action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    discardSheet: blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="What you entered has not been saved."
        confirmLabel="Discard"
        dismissLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
      />
    ),
  };
}
