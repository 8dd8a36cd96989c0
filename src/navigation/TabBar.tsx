import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Folder from 'lucide-react-native/icons/folder';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACE, WIDTH } from '../constants/tokens';
import { useLatest } from '../hooks/useLatest';
import { useAppSelector } from '../hooks/useStore';
import { themedStyles } from '../hooks/useTheme';
import type { TabName } from '../types/routes';
import { TimerAnnouncer } from './TimerAnnouncer';
import { TimerBar } from './TimerBar';

const GLYPHS: Record<TabName, Glyph> = {
  Home: House,
  Projects: Folder,
  Timer,
  Statistics: ChartColumn,
  Settings,
};

interface TabProps {
  name: TabName;
  selected: boolean;
  onOpen(name: TabName): void;
}

const Tab = memo(function PressableTab({
  name,
  selected,
  onOpen,
}: TabProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onTint' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={() => onOpen(name)}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon glyph={GLYPHS[name]} tone={tone} size={22} />
      </View>
      <Text
        variant="caption"
        tone={tone}
        allowFontScaling={false}
        style={selected && styles.selectedName}
      >
        {name}
      </Text>
    </Touchable>
  );
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const timer = useAppSelector(root => root.timer);
  const names = state.routeNames as TabName[];
  const current = names[state.index];
  // Tapping the current tab goes back to its first screen.
  const open = useLatest((name: TabName) =>
    navigation.navigate(
      name,
      name === current ? { screen: 'Root', pop: true } : undefined,
    ),
  );

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - SPACE.sm, 0) },
      ]}
    >
      <TimerAnnouncer isOnTimer={current === 'Timer'} />
      {timer.status !== 'idle' && current !== 'Timer' && (
        <TimerBar timer={timer} onOpen={() => open('Timer')} />
      )}
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {names.map(name => (
          <Tab
            key={name}
            name={name}
            selected={name === current}
            onOpen={open}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  tabs: { width: '100%', maxWidth: WIDTH.sheet, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACE.sm,
    paddingBottom: 10,
  },
  pill: {
    paddingHorizontal: 15,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.tint },
  selectedName: { fontWeight: '700' },
}));
