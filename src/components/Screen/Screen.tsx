import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TOUCH_TARGET, TYPE, WIDTH } from '../../constants/tokens';
import { usePaneWidth } from '../../hooks/useLayout';
import type { Glyph } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useStyles } from './Screen.styles';

/** A little over the average width of a title's letter, as a share of its size. */
const LETTER_WIDTH = 0.56;

export interface Figure {
  label: string;
  /** Undefined while it loads. */
  value: string | number | undefined;
}

export interface HeaderAction {
  label: string;
  glyph: Glyph;
  onPress(): void;
}

interface ScreenProps {
  eyebrow: string;
  title: string;
  figures?: Figure[];
  actions?: HeaderAction[];
  onBack?(): void;
  /** Keeps the content to a readable width on a wide window. */
  narrow?: boolean;
  /** A ScreenScroll or ScreenList, which draws the part of the header that scrolls away. */
  children: ReactNode;
}

interface ApronContent {
  figures?: Figure[];
  /** A title that does not fit between the buttons, and gets lines of its own. */
  longTitle?: string;
}

export const ApronContext = createContext<ApronContent>({});

/** A list reports here whether it has scrolled past a long title, which the bar then shows. */
export const ScrolledContext = createContext<(isScrolled: boolean) => void>(
  () => undefined,
);

const GutterContext = createContext<ViewStyle>({});

/** The side padding that lines content up with the header. */
export const useGutters = (): ViewStyle => useContext(GutterContext);

export function Screen({
  eyebrow,
  title,
  figures,
  actions = [],
  onBack,
  narrow,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const width = usePaneWidth();
  const { fontScale } = useWindowDimensions();
  const [isScrolled, setScrolled] = useState(false);

  const gutter = Math.max(
    SPACE.gutter,
    insets.left,
    insets.right,
    narrow ? (width - WIDTH.reading) / 2 : 0,
  );
  const gutters = useMemo(() => ({ paddingHorizontal: gutter }), [gutter]);
  const room =
    width -
    2 * gutter -
    (actions.length + (onBack ? 1 : 0)) * (TOUCH_TARGET + SPACE.md);
  const variant = (['title', 'figure'] as const).find(
    size =>
      title.length * LETTER_WIDTH * TYPE[size].fontSize * fontScale <= room,
  );

  return (
    <View
      style={styles.screen}
      collapsable={false}
      onAccessibilityEscape={onBack}
    >
      <View
        style={[
          styles.bar,
          gutters,
          { paddingTop: Math.max(insets.top + SPACE.xs, SPACE.gutter) },
        ]}
      >
        {onBack && (
          <IconButton
            label="Back"
            glyph={ChevronLeft}
            tone="onFill"
            onPress={onBack}
            style={styles.barButton}
          />
        )}
        <View style={styles.titles}>
          <Text
            variant={variant ? 'detail' : 'row'}
            tone="onFill"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {!variant && isScrolled ? title : eyebrow}
          </Text>
          {variant && title !== '' && (
            <Text variant={variant} tone="onFill" role="heading">
              {title}
            </Text>
          )}
        </View>
        {actions.map(action => (
          <IconButton
            key={action.label}
            {...action}
            tone="onFill"
            style={styles.barButton}
          />
        ))}
      </View>
      <GutterContext value={gutters}>
        <ApronContext
          value={{ figures, longTitle: variant ? undefined : title }}
        >
          <ScrolledContext value={setScrolled}>{children}</ScrolledContext>
        </ApronContext>
      </GutterContext>
    </View>
  );
}
