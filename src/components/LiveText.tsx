import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './Text';

/** Text that a screen reader says when it appears or changes. */
export function LiveText({
  role = 'status',
  ...props
}: TextProps & { children: string }): ReactElement {
  const { children: message } = props;
  useEffect(() => {
    // iOS has no live regions.
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return <Text {...props} role={role} />;
}
