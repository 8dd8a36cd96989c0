import type { ComponentRef, ReactElement, Ref } from 'react';
import {
  TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';
import { SPACE, TOUCH_TARGET, TYPE } from '../../constants/tokens';
import { themedStyles, useColors, useScheme } from '../../hooks/useTheme';

export type InputRef = ComponentRef<typeof TextInput>;

export interface InputProps extends Omit<
  TextInputProps,
  'maxLength' | 'onSubmitEditing'
> {
  ref?: Ref<InputRef>;
  label: string;
  /** Return calls this and keeps the keyboard up, also in a field that wraps. */
  onReturn?(): void;
}

interface HardwareKey {
  key: string;
  shiftKey?: boolean;
  isComposing?: boolean;
}

/** A bare text field. It never limits or rewrites typing, which would break Chinese, Japanese and Korean input. */
export function Input({
  label,
  onReturn,
  style,
  ...props
}: InputProps): ReactElement {
  const styles = useStyles();

  // iOS reports Return through `submitBehavior`; a browser reports the key, with its modifiers.
  const onKeyPress = (event: TextInputKeyPressEvent): void => {
    const { key, shiftKey, isComposing }: HardwareKey = event.nativeEvent;
    if (key === 'Enter' && shiftKey === false && !isComposing) {
      event.preventDefault();
      onReturn?.();
    }
  };

  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={useColors().muted}
      keyboardAppearance={useScheme()}
      // A field that grows leaves it to the page to keep the caret above the keyboard.
      scrollEnabled={false}
      {...(onReturn && {
        submitBehavior: 'submit',
        onSubmitEditing: () => onReturn(),
        onKeyPress,
      })}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = themedStyles(colors => ({
  input: {
    ...TYPE.input,
    color: colors.text,
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingVertical: SPACE.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
