import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {
  createContext,
  memo,
  useContext,
  useRef,
  type ReactElement,
} from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import Svg, { Path } from 'react-native-svg';
import { useServices } from '../hooks/useStore';
import { useColors } from '../hooks/useTheme';
import { layout } from './layout';
import type { MenuItem } from './Sheet/MenuSheet';
import { Touchable } from './Touchable';

/** Tells the list that a drag may be about to start. */
export const GrabContext = createContext<(() => void) | undefined>(undefined);

/** Lucide's grip is six shapes, and every row of a list has one. This is one. */
const Grip = memo(function Dots(): ReactElement {
  return (
    <Svg aria-hidden width={20} height={20}>
      <Path
        d="M7.5 4v.01M7.5 10v.01M7.5 16v.01M12.5 4v.01M12.5 10v.01M12.5 16v.01"
        stroke={useColors().muted}
        strokeWidth={3.2}
        strokeLinecap="round"
      />
    </Svg>
  );
});

/** Holding or pulling it drags the row. Tapping it should offer the same moves without a drag. */
export function DragHandle({
  name,
  onPress,
}: {
  name: string;
  onPress(): void;
}): ReactElement {
  const drag = useReorderableDrag();
  const onGrab = useContext(GrabContext);
  const { haptics } = useServices().ports;
  const press = useRef({ y: 0, isLifted: false });

  const grab = ({ nativeEvent }: GestureResponderEvent): void => {
    press.current = { y: nativeEvent.pageY, isLifted: false };
    onGrab?.();
  };
  // A held key has no place, and no pointer whose release would end the drag.
  const liftAfter =
    (distance: number) =>
    ({ nativeEvent }: GestureResponderEvent): void => {
      if (
        !press.current.isLifted &&
        Math.abs(nativeEvent.pageY - press.current.y) >= distance
      ) {
        press.current.isLifted = true;
        haptics.play('selection');
        drag();
      }
    };

  return (
    <Touchable
      aria-label={`Reorder ${name}`}
      delayLongPress={250}
      onPressIn={grab}
      onPressMove={liftAfter(3)}
      onLongPress={liftAfter(0)}
      onPress={() => !press.current.isLifted && onPress()}
      style={layout.target}
    >
      <Grip />
    </Touchable>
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
