import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../constants/colors';
import { useColors } from '../hooks/useTheme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  tone?: ColorName;
  size?: number;
}

/** Always decoration: the control around it carries the name. */
export const Icon = memo(function ThemedIcon({
  glyph: Drawing,
  tone = 'muted',
  size = 20,
}: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[tone]} size={size} />
    </View>
  );
});
