import type { ReactElement } from 'react';
import type { ColorName } from '../constants/colors';
import { Icon, type Glyph } from './Icon';
import { layout } from './layout';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  label: string;
  glyph: Glyph;
  tone?: ColorName;
}

export function IconButton({
  label,
  glyph,
  tone,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={[layout.target, style]}>
      <Icon glyph={glyph} tone={tone} />
    </Touchable>
  );
}
