import {
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, type ViewToken } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useLatest } from '../../hooks/useLatest';
import { GrabContext } from '../DragHandle';
import { Apron } from './Apron';
import { ScrolledContext } from './Screen';
import { useStyles } from './Screen.styles';
import { Block, SCROLLING } from './ScreenScroll';

export interface ScreenListProps {
  /** What sits between the header and the rows. */
  top?: ReactNode;
  /** Each needs a key. Only those near the view are mounted. */
  rows: ReactElement[];
  /** Shown when there are no rows. */
  placeholder?: ReactNode;
  onEndReached?(): void;
  /** Lets a row with a DragHandle be dragged. Give it always or never. */
  onReorder?(from: number, to: number): void;
}

const renderItem = ({ item }: { item: ReactElement }): ReactElement => (
  <Block>{item}</Block>
);

const keyExtractor = (row: ReactElement): string => String(row.key);

export function ScreenList({
  top,
  rows,
  placeholder,
  onEndReached,
  onReorder,
}: ScreenListProps): ReactElement {
  const styles = useStyles();
  // Only vertical movement, which leaves the swipe back alone.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);

  // A browser reports a row's place only when its size changes, so the rows
  // change width by a hair before each drag.
  const [{ isNudged, keys }, setGrab] = useState({
    isNudged: false,
    keys: [''],
  });
  const onGrab = useLatest(() =>
    setGrab({ isNudged: !isNudged, keys: rows.map(keyExtractor) }),
  );
  // Rows may have come or gone during the drag.
  const placeNow = (grabbedAt: number): number =>
    rows.findIndex(row => row.key === keys[grabbedAt]);
  const reorder = useLatest((drag: { from: number; to: number }) => {
    const [from, to] = [placeNow(drag.from), placeNow(drag.to)];
    return from >= 0 && to >= 0 && onReorder?.(from, to);
  });

  const setScrolled = useContext(ScrolledContext);
  const onViewableItemsChanged = useLatest(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setScrolled((viewableItems[0]?.index ?? 0) > 0),
  );

  const list = {
    ...SCROLLING,
    data: rows,
    renderItem,
    keyExtractor,
    onEndReached,
    onEndReachedThreshold: 1,
    onViewableItemsChanged,
    initialNumToRender: 8,
    maxToRenderPerBatch: 6,
    windowSize: 4,
    contentContainerStyle: [styles.content, isNudged && styles.nudged],
    ListHeaderComponent: (
      <>
        <Apron />
        {top && <Block>{top}</Block>}
      </>
    ),
    ListEmptyComponent: <Block>{placeholder}</Block>,
  };
  return onReorder ? (
    <GrabContext value={onGrab}>
      <ReorderableList {...list} panGesture={panGesture} onReorder={reorder} />
    </GrabContext>
  ) : (
    <FlatList {...list} />
  );
}
