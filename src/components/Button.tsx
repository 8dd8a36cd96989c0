import type { ReactElement } from 'react';
import { RADIUS, SPACE } from '../constants/tokens';
import { themedStyles } from '../hooks/useTheme';
import { Icon, type Glyph } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  filled: 'onFill',
  danger: 'onFill',
  tinted: 'onTint',
  outline: 'text',
  plain: 'accent',
  plainDanger: 'error',
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: keyof typeof TONES;
  glyph?: Glyph;
}

export function Button({
  label,
  kind = 'filled',
  glyph,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[kind], style]}>
      {glyph && <Icon glyph={glyph} tone={TONES[kind]} size={18} />}
      <Text variant="button" tone={TONES[kind]} centered style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  filled: { backgroundColor: colors.button },
  danger: { backgroundColor: colors.danger },
  tinted: { backgroundColor: colors.tint },
  outline: { borderWidth: 1, borderColor: colors.border },
  plain: {},
  plainDanger: {},
}));
