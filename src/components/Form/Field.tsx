import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LiveText } from '../LiveText';
import { Text, type TextProps } from '../Text';

export function FieldError({
  message,
  style,
}: {
  message?: string;
  style?: TextProps['style'];
}): ReactElement | null {
  return message ? (
    <LiveText variant="label" tone="error" role="alert" style={style}>
      {message}
    </LiveText>
  ) : null;
}

interface FieldProps {
  label: string;
  error?: string;
  /** The control says the label itself. */
  isNamed?: boolean;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function Field({
  label,
  error,
  isNamed,
  children,
}: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted" aria-hidden={isNamed}>
        {label}
      </Text>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
