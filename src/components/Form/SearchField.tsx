import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { layout } from '../layout';
import { Input } from './Input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
  inset?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
  inset,
}: SearchFieldProps): ReactElement {
  return (
    <Card flush inset={inset} style={[layout.row, styles.field]}>
      <Icon glyph={Search} />
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={layout.fill}
      />
      {value !== '' && (
        <IconButton label="Clear" glyph={X} onPress={() => onChange('')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingVertical: 3 },
});
