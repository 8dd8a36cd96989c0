import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PROJECT_COLORS,
  PROJECT_ICON_NAMES,
} from '../../constants/projectLooks';
import { RADIUS } from '../../constants/tokens';
import type { ChoiceProps } from '../Chip';
import { Field } from '../Form/Field';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { layout } from '../layout';
import { Touchable } from '../Touchable';
import { projectGlyph } from './ProjectTile';

const ICONS = Object.entries(PROJECT_ICON_NAMES).map(([value, label]) => ({
  value,
  label,
}));
const COLORS = Object.entries(PROJECT_COLORS).map(([label, value]) => ({
  value,
  label,
}));

interface GridProps extends ChoiceProps<string> {
  children(value: string, isChosen: boolean): ReactNode;
}

function Grid({
  label,
  options,
  value,
  onChange,
  children: draw,
}: GridProps): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={[layout.target, styles.cell]}
          >
            {draw(option.value, option.value === value)}
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

type PickerProps = Pick<GridProps, 'value' | 'onChange'>;

export function IconPicker({
  color,
  ...choice
}: PickerProps & { color: string }): ReactElement {
  return (
    <Grid {...choice} label="Icon" options={ICONS}>
      {(icon, isChosen) =>
        isChosen ? (
          <IconTile glyph={projectGlyph(icon)} color={color} />
        ) : (
          <Icon glyph={projectGlyph(icon)} size={22} />
        )
      }
    </Grid>
  );
}

export function ColorPicker(choice: PickerProps): ReactElement {
  return (
    <Grid {...choice} label="Color" options={COLORS}>
      {(color, isChosen) => (
        <View style={[styles.swatch, { backgroundColor: color }]}>
          {isChosen && <Icon glyph={Check} tone="onFill" />}
        </View>
      )}
    </Grid>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '16.66%' },
  swatch: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
