import { themedStyles } from '../../hooks/useTheme';

export const useStyles = themedStyles(colors => ({
  marked: {
    backgroundColor: colors.tint,
    color: colors.onTint,
    fontWeight: '700',
  },
}));
