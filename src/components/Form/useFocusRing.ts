import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';

const useStyles = themedStyles(colors => ({
  ring: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));

export function useFocusRing(): [
  ring: Pick<ViewStyle, 'borderColor' | 'boxShadow'> | false,
  setFocused: (isFocused: boolean) => void,
] {
  const { ring } = useStyles();
  const [isFocused, setFocused] = useState(false);
  return [isFocused && ring, setFocused];
}
