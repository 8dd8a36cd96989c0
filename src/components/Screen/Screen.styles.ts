import { RADIUS, SPACE } from '../../constants/tokens';
import { themedStyles } from '../../hooks/useTheme';

/** How far the first card reaches into the header. */
const OVERLAP = RADIUS.header - SPACE.xs;

export const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingBottom: SPACE.md,
    backgroundColor: colors.header,
  },
  titles: { flex: 1, minHeight: 50, justifyContent: 'center' },
  barButton: { borderRadius: RADIUS.tile, backgroundColor: colors.headerInset },
  apron: { gap: SPACE.md, paddingBottom: OVERLAP, marginBottom: -OVERLAP },
  // It reaches far above the list, so that pulling down shows blue.
  apronFill: {
    position: 'absolute',
    top: -1000,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.header,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
  apronEnd: { height: SPACE.xs },
  figures: {
    flexDirection: 'row',
    paddingVertical: 10,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.headerInset,
  },
  figure: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: 2 },
  laterFigure: { borderLeftWidth: 1, borderLeftColor: colors.headerRule },
  content: { paddingBottom: SPACE.xl },
  nudged: { paddingRight: 0.1 },
  block: { gap: SPACE.md, paddingBottom: SPACE.md },
}));
