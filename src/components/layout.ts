import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../constants/tokens';

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  untouchable: { pointerEvents: 'none' },
  hidden: { display: 'none' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  tightRow: { flexDirection: 'row', alignItems: 'center' },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  stack: { gap: SPACE.md },
  lines: { flex: 1, gap: 2 },
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  struck: { textDecorationLine: 'line-through' },
  tabular: { fontVariant: ['tabular-nums'] },
  /** Read by a screen reader, and not drawn. */
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
});
