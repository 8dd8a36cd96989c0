import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { createContext, useContext, type ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useServices } from '../hooks/useStore';
import { IconButton } from './IconButton';
import type { MenuItem } from './Sheet/MenuSheet';

export const RemeasureRowsContext = createContext<(() => void) | undefined>(
  undefined,
);

/** Holding it drags the row. Tapping it should offer the same moves without a drag. */
export function DragHandle({
  name,
  onPress,
}: {
  name: string;
  onPress(): void;
}): ReactElement {
  const drag = useReorderableDrag();
  const { haptics } = useServices().ports;

  const lift = ({ nativeEvent }: GestureResponderEvent): void => {
    // A held key has no pointer whose release would end the drag.
    if (nativeEvent.pageY !== undefined) {
      haptics.play('selection');
      drag();
    }
  };
  return (
    <IconButton
      label={`Reorder ${name}`}
      glyph={GripVertical}
      onPressIn={useContext(RemeasureRowsContext)}
      delayLongPress={150}
      onLongPress={lift}
      onPress={onPress}
    />
  );
}

/** Move up and Move down for the row at `index` of `count`. */
export const moveItems = (
  index: number,
  count: number,
  move: (from: number, to: number) => void,
): MenuItem[] => [
  {
    label: 'Move up',
    glyph: ArrowUp,
    disabled: index <= 0,
    onPress: () => move(index, index - 1),
  },
  {
    label: 'Move down',
    glyph: ArrowDown,
    disabled: index < 0 || index >= count - 1,
    onPress: () => move(index, index + 1),
  },
];
