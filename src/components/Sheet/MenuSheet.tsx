import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { Badge } from '../Badge';
import { Icon, type Glyph } from '../Icon';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sheet } from './Sheet';
import { useCurrentSheet } from './SheetStack';

export interface MenuItem {
  label: string;
  glyph: Glyph;
  onPress(): void;
  badge?: string | false;
  destructive?: boolean;
  disabled?: boolean;
}

export function MenuSheet({
  title,
  items,
}: {
  title: string;
  items: MenuItem[];
}): ReactElement {
  const { close } = useCurrentSheet();
  return (
    <Sheet title={title}>
      <View>
        {items.map(
          ({ label, glyph, onPress, badge, destructive, disabled }) => (
            <Touchable
              key={label}
              aria-label={label}
              accessibilityHint={badge || undefined}
              disabled={disabled}
              style={styles.item}
              onPress={() => {
                close();
                onPress();
              }}
            >
              <Icon glyph={glyph} tone={destructive ? 'error' : 'accent'} />
              <Text
                variant="row"
                tone={destructive ? 'error' : 'text'}
                style={layout.fill}
              >
                {label}
              </Text>
              {badge && <Badge>{badge}</Badge>}
            </Touchable>
          ),
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.xs,
  },
});
