import { SPACE, TYPE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';

export const useStyles = themedStyles(colors => ({
  page: { flex: 1, gap: SPACE.md, paddingBottom: SPACE.md },
  paper: { flex: 1, paddingTop: SPACE.xs },
  inset: { paddingHorizontal: SPACE.lg },
  title: { maxHeight: 120, fontSize: TYPE.heading.fontSize, fontWeight: '700' },
  body: {
    flex: 1,
    lineHeight: 24,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  footer: { justifyContent: 'space-between', paddingVertical: SPACE.xs },
}));
