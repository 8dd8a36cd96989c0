import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePaging } from '../../hooks/usePaging';
import {
  useProjectCountsQuery,
  useProjectsQuery,
} from '../../redux/recordsApi';
import type { ProjectLabel } from '../../types/views';
import { Button } from '../Button';
import { SearchField } from '../Form/SearchField';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { Pending } from '../Pending';
import { Sheet } from '../Sheet/Sheet';
import { useCurrentSheet, useOpenSheet } from '../Sheet/SheetStack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ProjectSheet } from './ProjectSheet';
import { ProjectTile } from './ProjectTile';
import { StatusChips } from './StatusChips';

/** With more projects than this, the list gets a search field. */
const SHORT_LIST = 7;

export interface ProjectPickerProps {
  title?: string;
  selectedId: string | null;
  onPick(id: string): void;
  /** For looking back: archived projects can be chosen, and no new one made. */
  isFilter?: boolean;
  /** Adds a first choice that is no project at all. */
  none?: { label: string; onPick(): void };
}

export function ProjectPickerSheet({
  title = 'Choose project',
  selectedId,
  onPick,
  isFilter,
  none,
}: ProjectPickerProps): ReactElement {
  const { close } = useCurrentSheet();
  const openSheet = useOpenSheet();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<ProjectLabel['status']>('active');
  const { limit, extend } = usePaging(status + search);
  const projects = useProjectsQuery({ status, search, limit });
  const { data: counts = { active: 0, archived: 0 } } = useProjectCountsQuery();

  const closeAnd = (action: () => void) => () => {
    close();
    action();
  };

  const choice = (
    project: ProjectLabel | null,
    label: string,
    pick: () => void,
  ): ReactElement => {
    const isCurrent = (project?.id ?? null) === selectedId;
    return (
      <Touchable
        key={project?.id}
        aria-label={isCurrent ? `${label}, selected` : label}
        onPress={isCurrent ? close : closeAnd(pick)}
        style={[layout.row, styles.choice]}
      >
        <ProjectTile project={project} size={40} />
        <Text variant="row" style={layout.fill}>
          {label}
        </Text>
        {isCurrent && <Icon glyph={Check} tone="accent" />}
      </Touchable>
    );
  };

  return (
    <Sheet
      title={title}
      footer={
        !isFilter && (
          <Button
            label="New project"
            kind="tinted"
            glyph={Plus}
            onPress={closeAnd(() =>
              openSheet(<ProjectSheet onCreated={onPick} />),
            )}
          />
        )
      }
    >
      {isFilter && counts.archived > 0 && (
        <StatusChips value={status} onChange={setStatus} />
      )}
      {(counts[status] > SHORT_LIST || search !== '') && (
        <SearchField
          inset
          label="Search projects"
          value={search}
          onChange={setSearch}
        />
      )}
      <View>
        {none && search === '' && choice(null, none.label, none.onPick)}
        {projects.data?.items.map(project =>
          choice(project, project.name, () => onPick(project.id)),
        ) ?? <Pending query={projects} />}
        {projects.data?.hasMore && (
          <Button
            label="Show more"
            kind="plain"
            onPress={() => extend(projects.data)}
          />
        )}
      </View>
      {projects.data?.items.length === 0 && (
        <Text tone="muted">
          {search
            ? `No ${status} project has that name.`
            : `You have no ${status} projects.`}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { paddingVertical: 6 } });
