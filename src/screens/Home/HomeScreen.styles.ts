import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';

export const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingHorizontal: SPACE.sm },
  action: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: SPACE.md },
  // The rows' own touch targets reach into the card's padding.
  todos: { marginHorizontal: -10, marginBottom: -SPACE.xs },
  editRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: 6,
  },
  editName: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 128,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
  },
});
