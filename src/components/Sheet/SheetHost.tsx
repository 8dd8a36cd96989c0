import {
  useContext,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { RADIUS, SPACE, WIDTH } from '../../constants/tokens';
import { showErrorToast } from '../../hooks/toast';
import { FailureContext } from '../../hooks/useAction';
import { useLatest } from '../../hooks/useLatest';
import { themedStyles } from '../../hooks/useTheme';
import {
  CurrentSheetContext,
  SheetStack,
  SheetStackContext,
  type SheetEntry,
} from './SheetStack';

const OPEN_SPRING = {
  mass: 1,
  stiffness: 700,
  damping: 48,
  overshootClamping: true,
};
const CLOSE_TIMING = { duration: 150 };

// The Close button does the backdrop's job for keyboards and screen readers.
const BACKDROP = {
  'aria-hidden': true,
  accessible: false,
  tabIndex: -1,
} as const;

/** Each sheet holds the next, because iOS presents a modal only from the one on top. */
function SheetLayer({
  entries,
  depth,
}: {
  entries: SheetEntry[];
  depth: number;
}): ReactElement {
  const styles = useStyles();
  const stack = useContext(SheetStackContext);
  const sheet = useRef<ActionSheetRef>(null);
  const guard = useRef<(() => void) | null>(null);
  const [failure, setFailure] = useState<{
    id: number;
    message: string;
  } | null>(null);
  const { id, content, isClosing } = entries[depth] as SheetEntry;
  const isTop = depth === entries.length - 1;
  const isLeaving = isClosing && isTop;

  useEffect(() => {
    sheet.current?.[isLeaving ? 'hide' : 'show']();
  }, [isLeaving]);

  const close = (): void => stack.close(id);
  const dismiss = useLatest(() =>
    guard.current && !isClosing ? guard.current() : close(),
  );
  const showFailure = useLatest((message: string) =>
    isClosing ? showErrorToast(message) : setFailure({ id, message }),
  );
  // Another sheet may have taken this place while the last one slid away.
  const onHidden = useLatest(() =>
    isClosing ? stack.remove(depth) : setTimeout(() => sheet.current?.show()),
  );

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      enableGesturesInScrollView={false}
      overdrawEnabled={false}
      disableElevation
      defaultOverlayOpacity={0.5}
      openAnimationConfig={OPEN_SPRING}
      closeAnimationConfig={CLOSE_TIMING}
      containerStyle={styles.sheet}
      indicatorStyle={styles.grabber}
      backdropProps={BACKDROP}
      onRequestClose={() => {
        dismiss();
        return false;
      }}
      onClose={onHidden}
      ExtraOverlayComponent={
        !isTop && <SheetLayer entries={entries} depth={depth + 1} />
      }
    >
      <CurrentSheetContext
        key={id}
        value={{
          close,
          dismiss,
          guard,
          failure: failure?.id === id ? failure.message : null,
          clearFailure: () => setFailure(null),
        }}
      >
        <FailureContext value={showFailure}>{content}</FailureContext>
      </CurrentSheetContext>
    </ActionSheet>
  );
}

function OpenSheets(): ReactElement | null {
  const stack = useContext(SheetStackContext);
  const entries = useSyncExternalStore(
    stack.entries.subscribe,
    stack.entries.get,
  );
  return entries.length > 0 ? <SheetLayer entries={entries} depth={0} /> : null;
}

/** Sheets live above the screens, so what is typed in one survives any change of layout. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [stack] = useState(() => new SheetStack());
  return (
    <SheetStackContext value={stack}>
      {children}
      <OpenSheets />
    </SheetStackContext>
  );
}

const useStyles = themedStyles(colors => ({
  sheet: {
    width: '100%',
    maxWidth: WIDTH.sheet,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.header,
    borderTopRightRadius: RADIUS.header,
  },
  grabber: {
    width: 36,
    height: 5,
    marginTop: SPACE.sm,
    marginBottom: 0,
    backgroundColor: colors.border,
  },
}));
