import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/tokens';
import { themedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** No padding, for rows that run from edge to edge. */
  flush?: boolean;
  /** Outlined instead of raised, for use on a sheet or another card. */
  inset?: boolean;
}

export function Card({
  flush,
  inset,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        inset ? styles.inset : styles.card,
        !flush && styles.padded,
        style,
      ]}
    />
  );
}

export function CardHeading({ children }: { children: string }): ReactElement {
  return (
    <Text variant="heading" role="heading" aria-level={2} style={layout.shrink}>
      {children}
    </Text>
  );
}

interface CardLinkProps {
  title: string;
  onPress(): void;
  /** Content that is part of the same tap target. */
  children?: ReactNode;
}

/** A card's heading as a way into its screen. */
export function CardLink({
  title,
  onPress,
  children,
}: CardLinkProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <View style={styles.linkTitle}>
        <CardHeading>{title}</CardHeading>
        <Icon glyph={ChevronRight} />
      </View>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  inset: {
    backgroundColor: colors.page,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  link: {
    minHeight: TOUCH_TARGET,
    marginVertical: -10,
    paddingVertical: 10,
    gap: SPACE.sm,
  },
  linkTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
