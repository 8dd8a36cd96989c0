import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '../constants/colors';
import { TYPE } from '../constants/tokens';
import { themedStyles } from '../hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: ColorName;
  centered?: boolean;
  'aria-level'?: number;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      {...props}
      style={[styles[variant], tones[tone], centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  centered: { textAlign: 'center' },
});

const useTones = themedStyles(
  colors =>
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, { color }]),
    ) as Record<ColorName, TextStyle>,
);
