import type { ReactElement } from 'react';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/tokens';
import { themedStyles } from '../hooks/useTheme';
import { Card } from './Card';
import type { ChoiceProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segments<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <Card flush role="tablist" aria-label={label} style={styles.segments}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" tone={selected ? 'onFill' : 'muted'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  segments: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xs },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.inset,
  },
  selected: { backgroundColor: colors.button },
}));
