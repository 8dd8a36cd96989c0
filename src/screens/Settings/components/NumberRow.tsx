import { clamp } from 'es-toolkit/math';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { z } from 'zod';
import { FieldError } from '../../../components/Form/Field';
import { Input } from '../../../components/Form/Input';
import { IconButton } from '../../../components/IconButton';
import { InfoRow } from '../../../components/Settings/Rows';
import { useAction } from '../../../hooks/useAction';
import { useInlineEdit } from '../../../hooks/useInlineEdit';
import { useSetting } from '../../../hooks/useStore';
import {
  SETTING_RANGES,
  settingsSchema,
  type NumberSettingName,
} from '../../../types/settings';
import { useStyles } from '../SettingsScreen.styles';

// An empty field is a mistake, not a zero.
const typedNumber = z
  .string()
  .trim()
  .normalize('NFKC')
  .transform(text => Number(text || NaN));

interface NumberRowProps {
  name: NumberSettingName;
  label: string;
  unit?: string;
  step: number;
}

/** A setting that can be stepped or typed. */
export function NumberRow({
  name,
  label,
  unit,
  step,
}: NumberRowProps): ReactElement {
  const styles = useStyles();
  const run = useAction();
  const value = useSetting(name);
  const { min, max } = SETTING_RANGES[name];
  const width = 48 * useWindowDimensions().fontScale;
  const edit = useInlineEdit(
    value,
    typedNumber.pipe(settingsSchema.shape[name]),
    ({ settings }, typed) => settings.set(name, typed),
  );

  const stepTo = (steps: number): void => {
    edit.reset();
    run(({ settings }) => settings.set(name, clamp(steps * step, min, max)));
  };

  return (
    <View>
      <InfoRow label={label} detail={value === 0 ? 'Off' : unit}>
        <View style={styles.stepper}>
          <IconButton
            label={`Decrease ${label}`}
            glyph={Minus}
            tone="accent"
            disabled={value <= min}
            onPress={() => stepTo(Math.ceil(value / step) - 1)}
          />
          <Input
            label={unit ? `${label} ${unit}` : label}
            aria-invalid={edit.error !== undefined}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            value={edit.text}
            onChangeText={edit.setText}
            onBlur={edit.commit}
            onReturn={edit.commit}
            submitBehavior="blurAndSubmit"
            style={[styles.number, { width }]}
          />
          <IconButton
            label={`Increase ${label}`}
            glyph={Plus}
            tone="accent"
            disabled={value >= max}
            onPress={() => stepTo(Math.floor(value / step) + 1)}
          />
        </View>
      </InfoRow>
      <FieldError message={edit.error} style={styles.error} />
    </View>
  );
}
