import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/tokens';
import { Text } from './Text';

export function SectionHeading({
  children,
}: {
  children: string;
}): ReactElement {
  return (
    <Text
      variant="section"
      tone="muted"
      role="heading"
      aria-level={2}
      style={styles.heading}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.sm, paddingHorizontal: SPACE.xs },
});
