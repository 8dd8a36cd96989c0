import { StyleSheet } from 'react-native';
import { SPACE, TYPE } from '../../constants/tokens';

export const styles = StyleSheet.create({
  rows: { padding: 6 },
  title: { flex: 1, fontSize: TYPE.heading.fontSize, fontWeight: '700' },
  error: { paddingHorizontal: 10, paddingBottom: SPACE.sm },
  shortcuts: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  lastInRow: { marginRight: -SPACE.md },
  interval: { maxWidth: 120 },
  note: {
    minHeight: 120,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.lg,
    lineHeight: 24,
  },
});
