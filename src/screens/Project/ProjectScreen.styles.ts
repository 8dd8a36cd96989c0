import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens';

export const styles = StyleSheet.create({
  resource: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  resourceBody: { flex: 1, paddingLeft: SPACE.lg, paddingVertical: SPACE.md },
});
