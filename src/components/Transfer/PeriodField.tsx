import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/tokens';
import { addDays, formatDay } from '../../domain/days';
import { monthOf, weekOf, type Period } from '../../domain/periods';
import { useSetting, useToday } from '../../hooks/useStore';
import { Card } from '../Card';
import { DateInput } from '../Form/DateInput';
import { Field, FieldError } from '../Form/Field';
import { IconButton } from '../IconButton';
import { layout } from '../layout';
import { LiveText } from '../LiveText';
import { Segments } from '../Segments';

const KINDS = [
  { value: 'thisWeek', label: 'This week' },
  { value: 'lastWeek', label: 'Last week' },
  { value: 'month', label: 'Month' },
  { value: 'range', label: 'Dates' },
] as const;

type Kind = (typeof KINDS)[number]['value'];

interface PeriodProps {
  value: Period;
  onChange(period: Period): void;
}

function MonthStepper({
  value: { from, to },
  onChange,
}: PeriodProps): ReactElement {
  return (
    <View style={layout.tightRow}>
      <IconButton
        label="Previous month"
        glyph={ChevronLeft}
        onPress={() => onChange(monthOf(addDays(from, -1)))}
      />
      <LiveText variant="row" centered style={layout.fill}>
        {formatDay(from, 'MMMM YYYY')}
      </LiveText>
      <IconButton
        label="Next month"
        glyph={ChevronRight}
        disabled={to >= useToday()}
        onPress={() => onChange(monthOf(addDays(to, 1)))}
      />
    </View>
  );
}

function DayRange({
  value: { from, to },
  onChange,
}: PeriodProps): ReactElement {
  return (
    <>
      <View style={[layout.stack, layout.wrap]}>
        <Field label="From">
          <DateInput
            label="From"
            mode="date"
            value={from}
            onChange={day => onChange({ from: day, to })}
          />
        </Field>
        <Field label="To">
          <DateInput
            label="To"
            mode="date"
            value={to}
            onChange={day => onChange({ from, to: day })}
          />
        </Field>
      </View>
      {to < from && <FieldError message="The last day is before the first." />}
    </>
  );
}

/** It starts on this week, so `value` must too. */
export function PeriodField(props: PeriodProps): ReactElement {
  const today = useToday();
  const weekStart = useSetting('weekStart');
  const [kind, setKind] = useState<Kind>('thisWeek');
  const periods: Record<Kind, Period> = {
    thisWeek: weekOf(today, weekStart),
    lastWeek: weekOf(addDays(today, -7), weekStart),
    month: monthOf(today),
    range: props.value,
  };
  const choose = (chosen: Kind): void => {
    setKind(chosen);
    props.onChange(periods[chosen]);
  };
  return (
    <View style={layout.stack}>
      <Card inset flush style={styles.frame}>
        <Segments
          label="Period"
          options={KINDS}
          value={kind}
          onChange={choose}
        />
      </Card>
      {kind === 'month' && <MonthStepper {...props} />}
      {kind === 'range' && <DayRange {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
