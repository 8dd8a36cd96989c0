import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import { useContext, useState, type ReactElement } from 'react';
import { LeftOffCard } from '../../components/Project/LeftOffCard';
import { AbsentScreen } from '../../components/Screen/AbsentScreen';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/Screen/ScreenList';
import { Segments } from '../../components/Segments';
import { percentDone, progressLabel } from '../../domain/progress';
import { formatMinutes, wholeMinutes } from '../../domain/wording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { BesideListContext } from '../../hooks/useLayout';
import { useFocusOn } from '../../hooks/useTimer';
import { useProjectQuery } from '../../redux/recordsApi';
import type {
  ProjectSegment,
  ScreenProps,
  StackRoutes,
} from '../../types/routes';
import { useFocusSegment } from './segments/useFocusSegment';
import { useNoteSegment } from './segments/useNoteSegment';
import { useResourceSegment } from './segments/useResourceSegment';
import { useTodoSegment } from './segments/useTodoSegment';
import { useProjectMenu } from './useProjectMenu';

const SEGMENTS = [
  { value: 'todos', label: 'Todos' },
  { value: 'notes', label: 'Notes' },
  { value: 'resources', label: 'Resources' },
  { value: 'focus', label: 'Focus' },
] as const;

function ProjectPage({
  id,
  segment: opensOn = 'todos',
}: StackRoutes['Project']): ReactElement {
  const { goBack } = useAppNavigation();
  const isBesideList = useContext(BesideListContext);
  const focusOn = useFocusOn();
  const showMenu = useProjectMenu();
  const [segment, setSegment] = useState<ProjectSegment>(opensOn);
  const query = useProjectQuery(id);
  const project = query.data;

  // The segments share one list, so that switching keeps the header, the focus and a half-typed todo.
  const todos = useTodoSegment(id, segment === 'todos', project);
  const others = {
    notes: useNoteSegment(id, segment === 'notes'),
    resources: useResourceSegment(id, segment === 'resources'),
    focus: useFocusSegment(id, segment === 'focus', project?.focusSec ?? 0),
  };

  if (project === null || (!project && query.isError)) {
    return <AbsentScreen noun="project" query={query} />;
  }
  const isArchived = project?.status === 'archived';
  return (
    <Screen
      eyebrow={isArchived ? 'Archived project' : 'Project'}
      title={project?.name ?? ''}
      onBack={isBesideList ? undefined : goBack}
      actions={[
        ...(isArchived
          ? []
          : [
              {
                label: 'Start focus',
                glyph: Play,
                onPress: () => focusOn({ projectId: id, todoId: null }),
              },
            ]),
        {
          label: 'Project menu',
          glyph: Ellipsis,
          onPress: () => project && showMenu(project),
        },
      ]}
      figures={[
        {
          label:
            project && percentDone(project) === null ? 'Progress' : 'Complete',
          value: project && progressLabel(project),
        },
        { label: 'Open', value: project?.openCount },
        {
          label: 'Focused',
          value: project && formatMinutes(wholeMinutes(project.focusSec)),
        },
      ]}
    >
      <ScreenList
        {...(segment === 'todos' ? todos : others[segment])}
        onReorder={todos.onReorder}
        top={
          <>
            <Segments
              label="Project sections"
              options={SEGMENTS}
              value={segment}
              onChange={setSegment}
            />
            {segment === 'todos' && project?.leftOff && (
              <LeftOffCard {...project.leftOff} />
            )}
            {todos.top}
            {segment !== 'todos' && others[segment].top}
          </>
        }
      />
    </Screen>
  );
}

/** Choosing another project beside it reuses the route, so the page is keyed to start afresh. */
export function ProjectScreen({
  route: { params },
}: ScreenProps<'Project'>): ReactElement {
  return <ProjectPage key={params.id} {...params} />;
}
