import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Text } from './Text';

export interface Fact {
  glyph: Glyph;
  title: string;
  detail: string;
}

export function Facts({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <>
      {facts.map(({ glyph, title, detail }) => (
        <View accessible key={title} style={layout.row}>
          <IconTile glyph={glyph} size={40} />
          <View style={layout.lines}>
            <Text variant="row">{title}</Text>
            <Text variant="detail" tone="muted">
              {detail}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
}
