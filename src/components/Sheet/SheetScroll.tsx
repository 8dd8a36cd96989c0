import {
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  View,
  type HostInstance,
  type LayoutChangeEvent,
} from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { SPACE } from '../../constants/tokens';
import { layout } from '../layout';

export function SheetScroll({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ComponentRef<typeof View>>(null);
  const focused = useRef<Partial<HostInstance>>(null);

  // The keyboard shortens the sheet after a field has taken the focus.
  const showFocused = (event: LayoutChangeEvent): void => {
    const { height } = event.nativeEvent.layout;
    if (content.current) {
      focused.current?.measureLayout?.(
        content.current,
        (_x, y, _width, fieldHeight) =>
          scroller.current?.scrollTo({
            y: Math.max(0, y + fieldHeight + SPACE.lg - height),
          }),
      );
    }
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={showFocused}
      style={layout.shrink}
    >
      <View
        ref={content}
        collapsable={false}
        onFocus={event => (focused.current = event.target)}
        onBlur={() => (focused.current = null)}
        style={styles.content}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACE.lg,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
});
