import { RADIUS, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';

export const useStyles = themedStyles(colors => ({
  row: {
    padding: SPACE.lg - 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));
