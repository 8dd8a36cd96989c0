import {
  useContext,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { RADIUS, SPACE, WIDTH } from '../../constants/tokens';
import { useLatest } from '../../hooks/useLatest';
import { themedStyles } from '../../hooks/useTheme';
import { SheetLayer } from './SheetLayer';
import { SheetStack, SheetStackContext, type SheetEntry } from './SheetStack';
import { useRepositionSpacer } from './useRepositionSpacer';

const OPEN_SPRING = {
  mass: 1,
  stiffness: 700,
  damping: 48,
  overshootClamping: true,
};
/** The second half of a double tap on a sheet's opener lands on the backdrop. */
const DOUBLE_TAP_MS = 400;
const CLOSE_TIMING = { duration: 150 };
// The Close button does the backdrop's job for keyboards and screen readers.
// Even a tab index of -1 would let the modal's focus trap land on it.
const BACKDROP: object = {
  'aria-hidden': true,
  accessible: false,
  tabIndex: null,
};

/** One panel shows the top sheet, and those below it wait unseen with whatever was typed in them. */
function Panel({ entries }: { entries: SheetEntry[] }): ReactElement {
  const styles = useStyles();
  const stack = useContext(SheetStackContext);
  const panel = useRef<ActionSheetRef>(null);
  const top = entries.at(-1) as SheetEntry;
  const [spacerHeight, onBackdropLayout] = useRepositionSpacer();

  useEffect(() => {
    panel.current?.[top.isClosing ? 'hide' : 'show']();
  }, [top.isClosing]);

  // Another sheet may have taken over while the last one slid away.
  const onHidden = useLatest(() =>
    top.isClosing
      ? stack.entries.set([])
      : setTimeout(() => panel.current?.show()),
  );

  return (
    <ActionSheet
      ref={panel}
      gestureEnabled
      closeOnTouchBackdrop={false}
      onTouchBackdrop={() =>
        Date.now() - top.openedAt > DOUBLE_TAP_MS && stack.dismiss()
      }
      overdrawEnabled={false}
      disableElevation
      defaultOverlayOpacity={0.5}
      openAnimationConfig={OPEN_SPRING}
      closeAnimationConfig={CLOSE_TIMING}
      containerStyle={styles.sheet}
      indicatorStyle={styles.grabber}
      backdropProps={{ ...BACKDROP, onLayout: onBackdropLayout }}
      onRequestClose={() => {
        stack.dismiss();
        return false;
      }}
      onClose={onHidden}
    >
      <View style={{ height: spacerHeight }} />
      {entries.map(entry => (
        <SheetLayer key={entry.id} entry={entry} isTop={entry === top} />
      ))}
    </ActionSheet>
  );
}

function OpenSheets(): ReactElement | null {
  const stack = useContext(SheetStackContext);
  const entries = useSyncExternalStore(
    stack.entries.subscribe,
    stack.entries.get,
  );
  return entries.length > 0 ? <Panel entries={entries} /> : null;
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
