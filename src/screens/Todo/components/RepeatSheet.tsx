import { zodResolver } from '@hookform/resolvers/zod';
import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import * as z from 'zod';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/Form/Field';
import { FormText } from '../../../components/Form/TextField';
import { layout } from '../../../components/layout';
import { FormSheet, useSheetSave } from '../../../components/Sheet/FormSheet';
import { Text } from '../../../components/Text';
import { WEEKDAY_NAMES } from '../../../domain/repeatWording';
import { repeatSchema, type Todo } from '../../../types/records';
import { styles } from '../TodoScreen.styles';

const UNITS = [
  { value: null, label: 'Never' },
  { value: 'day', label: 'Daily' },
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
  { value: 'year', label: 'Yearly' },
] as const;

const { shape } = repeatSchema;
const formSchema = z.object({
  unit: shape.unit.nullable(),
  interval: z.string().transform(Number).pipe(shape.interval),
  weekdays: shape.weekdays,
});

export function RepeatSheet({
  todo: { id, repeat },
}: {
  todo: Todo;
}): ReactElement {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      unit: repeat?.unit ?? null,
      interval: String(repeat?.interval ?? 1),
      weekdays: repeat?.weekdays ?? [],
    },
  });
  const [unit, weekdays] = useWatch({
    control: form.control,
    name: ['unit', 'weekdays'],
  });
  const save = useSheetSave(form, (rule, { todos }) =>
    todos.setRepeat(
      id,
      rule.unit && {
        ...rule,
        unit: rule.unit,
        weekdays: rule.unit === 'week' ? rule.weekdays : [],
      },
    ),
  );

  const chooseUnit = (chosen: typeof unit): void => {
    form.setValue('unit', chosen, { shouldDirty: true });
    // A mistake in a field that is about to be hidden would block Save unseen.
    if (!chosen) {
      form.resetField('interval');
    }
  };

  return (
    <FormSheet title="Repeat" onSave={save}>
      <ChipGroup
        label="Repeat"
        options={UNITS}
        value={unit}
        onChange={chooseUnit}
      />
      {unit && (
        <FormText
          control={form.control}
          name="interval"
          label={`Every how many ${unit}s`}
          inputMode="numeric"
          selectTextOnFocus
          onReturn={save}
          style={styles.interval}
        />
      )}
      {unit === 'week' && (
        <Field label="On">
          <View role="group" aria-label="Weekdays" style={layout.wrap}>
            {WEEKDAY_NAMES.map((name, index) => (
              <Chip
                key={name}
                role="checkbox"
                label={name.slice(0, 3)}
                aria-label={name}
                checked={weekdays.includes(index)}
                onPress={() =>
                  form.setValue('weekdays', xor(weekdays, [index]), {
                    shouldDirty: true,
                  })
                }
              />
            ))}
          </View>
        </Field>
      )}
      <Text variant="detail" tone="muted">
        Completing a repeating todo makes the next one, with its steps and note.
      </Text>
    </FormSheet>
  );
}
