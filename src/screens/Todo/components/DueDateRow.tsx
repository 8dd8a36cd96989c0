import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { DateInput } from '../../../components/Form/DateInput';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { InfoRow } from '../../../components/Settings/Rows';
import { addDays, startOfWeek } from '../../../domain/days';
import { useSetting, useToday } from '../../../hooks/useStore';
import type { Day } from '../../../types/fields';
import { styles } from '../TodoScreen.styles';

export function DueDateRow({
  value,
  onChange,
}: {
  value: Day | null;
  onChange(day: Day | null): void;
}): ReactElement {
  const today = useToday();
  const shortcuts = {
    Today: today,
    Tomorrow: addDays(today, 1),
    'Next week': addDays(startOfWeek(today, useSetting('weekStart')), 7),
  };
  return (
    <View>
      <InfoRow label="Due" glyph={Calendar}>
        {value ? (
          <View style={layout.tightRow}>
            <DateInput
              label="Due date"
              mode="date"
              value={value}
              onChange={onChange}
            />
            <IconButton
              label="Remove due date"
              glyph={X}
              onPress={() => onChange(null)}
              style={styles.lastInRow}
            />
          </View>
        ) : (
          <Chip label="Add a due date" onPress={() => onChange(today)} />
        )}
      </InfoRow>
      <View style={[layout.wrap, styles.shortcuts]}>
        {Object.entries(shortcuts).map(([label, day]) => (
          <Chip key={label} label={label} onPress={() => onChange(day)} />
        ))}
      </View>
    </View>
  );
}
