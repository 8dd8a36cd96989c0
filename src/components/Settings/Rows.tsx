import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type Glyph } from '../Icon';
import { IconTile } from '../IconTile';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './Settings.styles';

const NARROWEST_NAME = 88;

interface Naming {
  label: string;
  detail?: string;
  glyph?: Glyph;
  /** Fills the icon's tile. */
  color?: string;
}

function RowName({ label, detail, glyph, color }: Naming): ReactElement {
  const flexBasis = NARROWEST_NAME * useWindowDimensions().fontScale;
  return (
    <View style={[useStyles().naming, { flexBasis }]}>
      {glyph && <IconTile glyph={glyph} color={color} size={36} />}
      <View style={layout.lines}>
        <Text variant="row">{label}</Text>
        {!!detail && (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A row that states something, with its control beside it or, when there is no room, below. */
export function InfoRow({
  children,
  ...naming
}: Naming & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.wrapping]}>
      <RowName {...naming} />
      {children && <View style={styles.control}>{children}</View>}
    </View>
  );
}

interface ActionRowProps extends Naming {
  value?: string;
  disabled?: boolean;
  onPress(): void;
}

/** A row that opens or does something. */
export function ActionRow({
  value,
  disabled,
  onPress,
  ...naming
}: ActionRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.row}>
      <RowName {...naming} />
      {value !== undefined && (
        <Text tone="muted" style={styles.value}>
          {value}
        </Text>
      )}
      <Icon glyph={ChevronRight} />
    </Touchable>
  );
}
