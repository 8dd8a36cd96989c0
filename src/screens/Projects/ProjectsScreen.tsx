import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/Form/SearchField';
import { ProjectRow } from '../../components/Project/ProjectRow';
import { StatusChips } from '../../components/Project/StatusChips';
import { useNewProject } from '../../components/Project/useNewProject';
import { pagedList } from '../../components/Screen/pagedList';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/Screen/ScreenList';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaging } from '../../hooks/usePaging';
import {
  useProjectCountsQuery,
  useProjectsQuery,
} from '../../redux/recordsApi';
import type { ProjectFilter } from '../../types/views';
import { useStyles } from './ProjectsScreen.styles';

export type ListFilter = Omit<ProjectFilter, 'limit'>;

export interface ProjectsScreenProps {
  /** Kept by the parent, since the list moves when the window crosses the breakpoint. */
  filter: ListFilter;
  onFilter(filter: ListFilter): void;
  selectedId?: string;
}

function NoProjects({ status, search }: ListFilter): ReactElement {
  const newProject = useNewProject();
  if (search.trim()) {
    return (
      <EmptyState
        glyph={SearchX}
        title="No match"
        message={`No ${status} project has that in its name.`}
      />
    );
  }
  return status === 'archived' ? (
    <EmptyState
      glyph={Archive}
      title="Nothing archived"
      message="Archive a finished project from its menu. It keeps its notes and its minutes."
    />
  ) : (
    <EmptyState
      glyph={Sprout}
      title="Nothing on the go"
      message="Start from scratch or from a template."
    >
      <Button label="Create a project" onPress={newProject} />
    </EmptyState>
  );
}

export function ProjectsScreen({
  filter,
  onFilter,
  selectedId,
}: ProjectsScreenProps): ReactElement {
  const styles = useStyles();
  const { openProject } = useAppNavigation();
  const newProject = useNewProject();
  const paging = usePaging(filter.status + filter.search);
  const projects = useProjectsQuery({ ...filter, limit: paging.limit });
  const count = useProjectCountsQuery().data?.[filter.status] ?? 0;

  return (
    <Screen
      eyebrow={`${count} ${filter.status}`}
      title="Projects"
      actions={[{ label: 'New project', glyph: Plus, onPress: newProject }]}
    >
      <ScreenList
        top={
          <>
            <SearchField
              label="Search projects"
              value={filter.search}
              onChange={search => onFilter({ ...filter, search })}
            />
            <StatusChips
              value={filter.status}
              onChange={status => onFilter({ ...filter, status })}
            />
          </>
        }
        {...pagedList(
          projects,
          paging,
          project => (
            <Card key={project.id} flush>
              <ProjectRow
                project={project}
                aria-current={project.id === selectedId}
                accessibilityState={{ selected: project.id === selectedId }}
                onPress={() => openProject(project.id)}
                style={[
                  styles.row,
                  project.id === selectedId && styles.selected,
                ]}
              />
            </Card>
          ),
          <NoProjects {...filter} />,
        )}
      />
    </Screen>
  );
}
