import type { ReactElement } from 'react';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { useCurrentSheet } from './SheetStack';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
}

/** Asks before something is deleted or discarded. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
}: ConfirmSheetProps): ReactElement {
  const { close } = useCurrentSheet();
  const confirm = (): void => {
    // In this order, a write that `onConfirm` starts reaches the database before the next render.
    onConfirm();
    close();
  };
  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button label={confirmLabel} kind="danger" onPress={confirm} />
          <Button label={cancelLabel} kind="outline" onPress={close} />
        </>
      }
    >
      <Text tone="muted">{message}</Text>
    </Sheet>
  );
}
