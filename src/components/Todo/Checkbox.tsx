import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Touchable } from '../Touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onToggle(): void;
}

export function Checkbox({
  label,
  checked,
  onToggle,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onToggle}
      style={layout.target}
    >
      {checked ? (
        <Icon glyph={CircleCheck} tone="success" size={26} />
      ) : (
        <View style={styles.ring} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  ring: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.muted,
  },
}));
