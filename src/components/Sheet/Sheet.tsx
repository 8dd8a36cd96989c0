import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { IconButton } from '../IconButton';
import { layout } from '../layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import type { TouchableRef } from '../Touchable';
import { SheetScroll } from './SheetScroll';
import { useCurrentSheet } from './SheetStack';

export interface SheetProps {
  title: string;
  children: ReactNode;
  /** Stays in view below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** One of its fields takes the focus by itself. */
  hasAutoFocus?: boolean;
}

/** The frame of every sheet. A failed action inside it is shown above the footer. */
export function Sheet({
  title,
  children,
  footer,
  hasAutoFocus,
}: SheetProps): ReactElement {
  const { dismiss, failure } = useCurrentSheet();
  const closeButton = useRef<TouchableRef>(null);

  useEffect(() => {
    if (!hasAutoFocus) {
      closeButton.current?.focus();
    }
  }, [hasAutoFocus]);
  // VoiceOver does not notice one sheet replacing another.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View
      role="region"
      aria-label={title}
      collapsable={false}
      onAccessibilityEscape={dismiss}
      style={layout.shrink}
    >
      <View style={styles.header}>
        <Text
          variant="figure"
          role="heading"
          aria-level={2}
          numberOfLines={3}
          style={layout.fill}
        >
          {title}
        </Text>
        <IconButton
          ref={closeButton}
          label="Close"
          glyph={X}
          onPress={dismiss}
        />
      </View>
      <SheetScroll>{children}</SheetScroll>
      {(footer || failure) && (
        <View style={styles.footer}>
          {failure && <Notice tone="error" message={failure} />}
          {footer}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.lg,
  },
});
