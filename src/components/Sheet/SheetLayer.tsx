import {
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { showErrorToast } from '../../hooks/toast';
import { FailureContext } from '../../hooks/useAction';
import { useLatest } from '../../hooks/useLatest';
import { layout } from '../layout';
import {
  CurrentSheetContext,
  SheetStackContext,
  type SheetEntry,
} from './SheetStack';

export function SheetLayer({
  entry,
  isTop,
}: {
  entry: SheetEntry;
  isTop: boolean;
}): ReactElement {
  const { id, content, guard } = entry;
  const stack = useContext(SheetStackContext);
  const [failure, setFailure] = useState<string | null>(null);
  const showFailure = useLatest((message: string) =>
    stack.isOpen(id) ? setFailure(message) : showErrorToast(message),
  );
  const lastFocused = useRef<{ focus(): void }>(null);

  useEffect(() => {
    if (isTop) {
      lastFocused.current?.focus();
    }
  }, [isTop]);

  return (
    <View
      onFocus={event => (lastFocused.current = event.target)}
      style={[
        isTop ? layout.shrink : layout.hidden,
        entry.isClosing && layout.untouchable,
      ]}
    >
      <CurrentSheetContext
        value={{
          close: () => stack.close(id),
          dismiss: () => stack.dismiss(),
          guard,
          failure,
          clearFailure: () => setFailure(null),
        }}
      >
        <FailureContext value={showFailure}>{content}</FailureContext>
      </CurrentSheetContext>
    </View>
  );
}
