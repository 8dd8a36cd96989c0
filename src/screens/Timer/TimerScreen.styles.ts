import { StyleSheet } from 'react-native';
import { SPACE, TYPE } from '../../constants/tokens';

export const styles = StyleSheet.create({
  project: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  todo: { paddingLeft: 14, marginTop: -SPACE.sm, paddingBottom: SPACE.xs },
  todoName: {
    flex: 1,
    minHeight: 44,
    paddingLeft: 10,
    paddingRight: SPACE.lg,
    paddingVertical: SPACE.xs,
  },
  choice: { minHeight: 48, paddingVertical: SPACE.sm },
  dial: {
    alignItems: 'center',
    paddingTop: SPACE.gutter,
    paddingHorizontal: SPACE.md,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
  },
  digits: {
    ...TYPE.figure,
    position: 'absolute',
    top: 0,
    left: 0,
    overflow: 'hidden',
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
  mainButton: { minWidth: 112, paddingHorizontal: SPACE.md },
  sideButton: { minWidth: 62, paddingHorizontal: SPACE.md },
  roomy: { paddingHorizontal: SPACE.gutter },
  extras: { justifyContent: 'center' },
});
