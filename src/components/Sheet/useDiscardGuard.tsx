import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLatest } from '../../hooks/useLatest';
import { ConfirmSheet } from './ConfirmSheet';
import { useCurrentSheet, useOpenSheet } from './SheetStack';

function useAskToDiscard(): (message: string, discard: () => void) => void {
  const openSheet = useOpenSheet();
  return useLatest((message, discard) =>
    openSheet(
      <ConfirmSheet
        title="Discard your changes?"
        message={message}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={discard}
      />,
    ),
  );
}

/** Asks before the current sheet is dismissed with unsaved typing in it. */
export function useSheetDiscardGuard(hasUnsaved: boolean): void {
  const { guard, close } = useCurrentSheet();
  const ask = useAskToDiscard();
  useEffect(() => {
    guard.current = hasUnsaved
      ? () => ask('What you entered here hasn’t been saved.', close)
      : null;
    return () => {
      guard.current = null;
    };
  }, [ask, close, guard, hasUnsaved]);
}

/** Asks before the current screen is left, for as long as there is a reason to. */
export function useScreenDiscardGuard(
  reason: string | false,
  onDiscard?: () => void,
): void {
  const navigation = useNavigation();
  const ask = useAskToDiscard();
  usePreventRemove(
    reason !== false,
    ({ data }) =>
      reason &&
      ask(reason, () => {
        onDiscard?.();
        navigation.dispatch(data.action);
      }),
  );
}
