import { useMemo, useReducer, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { useLatest } from '../../hooks/useLatest';
import { RemeasureRowsContext } from '../DragHandle';
import { Apron } from './Apron';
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
  const reorder = useLatest(({ from, to }: { from: number; to: number }) =>
    onReorder?.(from, to),
  );

  // A browser reports a row's place only when its size changes, so the rows
  // change width by a hair before each drag.
  const [isNudged, nudge] = useReducer((was: boolean) => !was, false);
  const list = {
    ...SCROLLING,
    data: rows,
    renderItem,
    keyExtractor,
    onEndReached,
    onEndReachedThreshold: 1,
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
    <RemeasureRowsContext value={nudge}>
      <ReorderableList {...list} panGesture={panGesture} onReorder={reorder} />
    </RemeasureRowsContext>
  ) : (
    <FlatList {...list} />
  );
}
