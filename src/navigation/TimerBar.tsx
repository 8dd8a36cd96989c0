import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Digits } from '../components/Digits';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { layout } from '../components/layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { PHASE_NAMES } from '../constants/timer';
import { RADIUS, SPACE, TOUCH_TARGET, WIDTH } from '../constants/tokens';
import { joinDetails, spokenCountdown } from '../domain/wording';
import { useCountdown } from '../hooks/useCountdown';
import { useProject } from '../hooks/useProject';
import { themedStyles } from '../hooks/useTheme';
import { useTimerControls } from '../hooks/useTimer';
import type { StartedTimer } from '../types/timer';

function Readout({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactElement {
  const spoken = useCountdown(true, spokenCountdown);
  return (
    <Touchable
      aria-label={`${spoken}, ${label}`}
      onPress={onPress}
      style={[layout.row, useStyles().readout]}
    >
      <Icon glyph={Timer} tone="onTint" size={18} />
      <Text
        variant="label"
        tone="onTint"
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={layout.fill}
      >
        {label}
      </Text>
      <Text
        variant="button"
        tone="onTint"
        maxFontSizeMultiplier={1.5}
        style={layout.tabular}
      >
        <Digits isShown />
      </Text>
    </Touchable>
  );
}

/** The started timer, above the tabs of every other screen. */
export function TimerBar({
  timer,
  onOpen,
}: {
  timer: StartedTimer;
  onOpen(): void;
}): ReactElement {
  const send = useTimerControls();
  const project = useProject(timer.projectId);
  const isPaused = timer.status === 'paused';

  return (
    <View style={useStyles().bar}>
      <Readout
        label={joinDetails(
          isPaused ? 'Paused' : PHASE_NAMES[timer.phase],
          project?.name,
        )}
        onPress={onOpen}
      />
      <IconButton
        label={isPaused ? 'Resume' : 'Pause'}
        glyph={isPaused ? Play : Pause}
        tone="onTint"
        onPress={() => send({ type: isPaused ? 'resume' : 'pause' })}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    width: '100%',
    maxWidth: WIDTH.sheet,
    flexDirection: 'row',
    marginTop: SPACE.sm,
    paddingRight: SPACE.xs,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.tint,
  },
  readout: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    gap: SPACE.sm,
    paddingLeft: SPACE.lg,
  },
}));
