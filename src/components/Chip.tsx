import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/tokens';
import { themedStyles } from '../hooks/useTheme';
import { Icon, type Glyph } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { action: 'onTint', on: 'onFill', off: 'text' } as const;

interface ChipProps extends TouchableProps {
  label: string;
  /** Leave it out for a chip that acts instead of choosing. */
  checked?: boolean;
  glyph?: Glyph;
  trailingGlyph?: Glyph;
}

export function Chip({
  label,
  checked,
  glyph,
  trailingGlyph,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const look = checked === undefined ? 'action' : checked ? 'on' : 'off';
  const tone = TONES[look];
  const leading = checked ? Check : glyph;
  return (
    <Touchable {...props} aria-checked={checked} style={styles.target}>
      <View style={[styles.chip, styles[look]]}>
        {leading && <Icon glyph={leading} tone={tone} size={15} />}
        <Text variant="label" tone={tone} style={layout.shrink}>
          {label}
        </Text>
        {trailingGlyph && <Icon glyph={trailingGlyph} tone={tone} size={15} />}
      </View>
    </Touchable>
  );
}

export interface Option<T> {
  value: T;
  label: string;
}

export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** One choice out of a few. */
export function ChipGroup<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={layout.wrap}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  action: { backgroundColor: colors.tint, borderColor: colors.tint },
  on: { backgroundColor: colors.button, borderColor: colors.button },
  off: { backgroundColor: colors.card, borderColor: colors.border },
}));
