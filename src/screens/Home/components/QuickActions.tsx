import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { useNewProject } from '../../../components/Project/useNewProject';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { Text } from '../../../components/Text';
import { CaptureSheet } from '../../../components/Todo/CaptureSheet';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLastProjectId } from '../../../hooks/useProject';
import { useServices } from '../../../hooks/useStore';
import { useFocusOn } from '../../../hooks/useTimer';
import { styles } from '../HomeScreen.styles';

export function QuickActions(): ReactElement {
  const { timer } = useServices();
  const { newNote, openTab } = useAppNavigation();
  const openSheet = useOpenSheet();
  const newProject = useNewProject();
  const focusOn = useFocusOn();
  const lastProjectId = useLastProjectId();

  const focus = (): void => {
    const { status, projectId, todoId } = timer.state.get();
    return status === 'idle'
      ? focusOn({ projectId: projectId ?? lastProjectId, todoId })
      : openTab('Timer');
  };

  const actions = [
    {
      text: 'Todo',
      label: 'New todo',
      glyph: CirclePlus,
      onPress: () => openSheet(<CaptureSheet />),
    },
    {
      text: 'Note',
      label: 'New note',
      glyph: NotebookPen,
      onPress: () => newNote(lastProjectId),
    },
    {
      text: 'Project',
      label: 'New project',
      glyph: FolderPlus,
      onPress: newProject,
    },
    { text: 'Focus', label: 'Start focus', glyph: Play, onPress: focus },
  ];
  return (
    <Card flush style={styles.actions}>
      {actions.map(({ text, label, glyph, onPress }) => (
        <Touchable
          key={text}
          aria-label={label}
          onPress={onPress}
          style={styles.action}
        >
          <IconTile glyph={glyph} size={48} />
          <Text variant="label" maxFontSizeMultiplier={1.4}>
            {text}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}
