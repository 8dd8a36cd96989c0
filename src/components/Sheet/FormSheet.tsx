import { useRef, type ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAction } from '../../hooks/useAction';
import type { Services } from '../../services/createServices';
import { Button } from '../Button';
import { Sheet, type SheetProps } from './Sheet';
import { useCurrentSheet } from './SheetStack';
import { useSheetDiscardGuard } from './useDiscardGuard';

/**
 * Returns the form's Save: it validates, saves once however often it is
 * pressed, and closes the sheet. A failure leaves everything as typed.
 */
export function useSheetSave<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output, services: Services) => Promise<unknown>,
): () => void {
  const { close, clearFailure } = useCurrentSheet();
  const run = useAction();
  const isTaken = useRef(false);
  useSheetDiscardGuard(form.formState.isDirty);

  return form.handleSubmit(async values => {
    if (isTaken.current) {
      return;
    }
    isTaken.current = true;
    clearFailure();
    if (await run(services => save(values, services))) {
      close();
    } else {
      isTaken.current = false;
    }
  });
}

export function FormSheet({
  onSave,
  ...props
}: Omit<SheetProps, 'footer'> & { onSave(): void }): ReactElement {
  return <Sheet {...props} footer={<Button label="Save" onPress={onSave} />} />;
}
