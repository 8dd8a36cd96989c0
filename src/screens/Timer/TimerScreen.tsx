import CirclePlus from 'lucide-react-native/icons/circle-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScroll } from '../../components/Screen/ScreenScroll';
import { useOpenSheet } from '../../components/Sheet/SheetStack';
import { CaptureSheet } from '../../components/Todo/CaptureSheet';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLastProjectId, useProject } from '../../hooks/useProject';
import { useAppSelector, useSetting } from '../../hooks/useStore';
import { Dial } from './components/Dial';
import { LeftOffSection } from './components/LeftOffSection';
import { TargetCard } from './components/TargetCard';
import { TimerButtons } from './components/TimerButtons';
import { styles } from './TimerScreen.styles';

export function TimerScreen(): ReactElement {
  const { newNote } = useAppNavigation();
  const openSheet = useOpenSheet();
  const timer = useAppSelector(state => state.timer);
  const roundLength = useSetting('sessionsBeforeLong');
  const project = useProject(timer.projectId);
  const lastProjectId = useLastProjectId();
  const roundPosition = `${(timer.cycleCount % roundLength) + 1} of ${roundLength}`;

  return (
    <Screen
      narrow
      eyebrow={
        timer.phase === 'focus'
          ? `Session ${roundPosition}`
          : `Next: session ${roundPosition}`
      }
      title="Timer"
      actions={[
        {
          label: 'New todo',
          glyph: CirclePlus,
          onPress: () => openSheet(<CaptureSheet into={project?.id} />),
        },
        {
          label: 'New note',
          glyph: NotebookPen,
          onPress: () => newNote(project?.id ?? lastProjectId),
        },
      ]}
    >
      <ScreenScroll>
        <TargetCard project={project} todoId={timer.todoId} />
        <Card style={styles.dial}>
          <Dial timer={timer} />
          <TimerButtons timer={timer} />
        </Card>
        <LeftOffSection
          offeredSessionId={timer.noteOfferedFor}
          leftOff={project?.leftOff}
        />
      </ScreenScroll>
    </Screen>
  );
}
