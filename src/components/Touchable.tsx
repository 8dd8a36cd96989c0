import type { ComponentRef, ReactElement, Ref } from 'react';
import {
  // eslint-disable-next-line no-restricted-imports -- It picks a role, not a service.
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export type TouchableRef = ComponentRef<typeof Pressable>;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  ref?: Ref<TouchableRef>;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: a role, a pressed look, and Space to activate. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  // Buttons get Space from the platform; checkboxes, radios and tabs do not.
  const keyboard = role !== 'button' && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      if (event.nativeEvent.key === ' ') {
        event.preventDefault();
        onPress();
      }
    },
  };
  return (
    <Pressable
      {...props}
      {...keyboard}
      // VoiceOver has no trait for a tab, and would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
