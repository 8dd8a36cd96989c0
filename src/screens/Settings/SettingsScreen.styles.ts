import { RADIUS, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';

export const useStyles = themedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.page,
  },
  number: { textAlign: 'center', fontWeight: '700' },
  error: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
}));
