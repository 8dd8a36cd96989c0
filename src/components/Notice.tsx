import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/tokens';
import { useColors } from '../hooks/useTheme';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { LiveText } from './LiveText';
import { Text } from './Text';

const GLYPHS = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export interface NoticeProps {
  tone?: keyof typeof GLYPHS;
  title?: string;
  message: string;
  /** Chips for what to do about it. */
  children?: ReactNode;
}

/** A message that stays until its cause is gone. A screen reader says it when it appears. */
export function Notice({
  tone = 'accent',
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const colors = useColors();
  return (
    <Card style={[styles.notice, { borderColor: colors[tone] }]}>
      <Icon glyph={GLYPHS[tone]} tone={tone} />
      <View style={layout.lines}>
        {title !== undefined && <Text variant="row">{title}</Text>}
        <LiveText variant="detail" role={tone === 'error' ? 'alert' : 'status'}>
          {message}
        </LiveText>
        {children && <View style={layout.wrap}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', borderWidth: 1, paddingVertical: SPACE.md },
});
