import { SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';

export const useStyles = themedStyles(colors => ({
  section: { gap: SPACE.sm },
  rule: { height: 1, marginLeft: SPACE.lg, backgroundColor: colors.track },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 6,
  },
  wrapping: { flexWrap: 'wrap' },
  naming: {
    flexGrow: 1,
    flexShrink: 1,

    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 6,
  },
  control: { maxWidth: '100%' },
  value: { flexShrink: 1, maxWidth: '50%', textAlign: 'right' },
}));
