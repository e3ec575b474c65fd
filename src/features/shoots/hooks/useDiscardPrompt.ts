import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back every way of leaving the screen while `hasUnsavedChanges`, until the user decides. */
export function useDiscardPrompt(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) =>
    isLeavingRef.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  function leaveWithoutPrompt(action: NavigationAction) {
    isLeavingRef.current = true;
    setBlockedAction(undefined);
    navigation.dispatch(action);
  }

  return {
    isVisible: blockedAction !== undefined,
    /** True during the closing animation, when the screen still receives taps. */
    isLeaving: () => isLeavingRef.current,
    confirmDiscard: () => blockedAction && leaveWithoutPrompt(blockedAction),
    cancelDiscard: () => setBlockedAction(undefined),
    leaveWithoutPrompt,
  };
}
