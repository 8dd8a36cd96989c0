import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';

export const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { alignItems: 'center', gap: SPACE.xs },
  denseText: { fontSize: 11, lineHeight: 14, letterSpacing: -0.3 },
  share: { gap: 6 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
});
