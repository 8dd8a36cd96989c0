import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The first row of a list, which adds to it. */
export function AddCard({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Card style={layout.row}>
        <Icon glyph={Plus} tone="accent" size={24} />
        <Text variant="row" tone="accent" style={layout.fill}>
          {label}
        </Text>
      </Card>
    </Touchable>
  );
}
