import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useProject } from '../../hooks/useProject';
import { Chip } from '../Chip';
import { layout } from '../layout';
import { useOpenSheet } from '../Sheet/SheetStack';
import {
  ProjectPickerSheet,
  type ProjectPickerProps,
} from './ProjectPickerSheet';
import { projectGlyph } from './ProjectTile';

/** Shows the chosen project, and opens the picker. */
export function ProjectChip(picker: ProjectPickerProps): ReactElement {
  const openSheet = useOpenSheet();
  const project = useProject(picker.selectedId);
  const name =
    project === undefined
      ? '…'
      : (project?.name ?? picker.none?.label ?? 'No project');
  return (
    <View style={[layout.wrap, layout.shrink]}>
      <Chip
        label={name}
        aria-label={`${picker.title ?? 'Choose project'}, now ${name}`}
        glyph={projectGlyph(project?.icon ?? '')}
        trailingGlyph={ChevronsUpDown}
        onPress={() => openSheet(<ProjectPickerSheet {...picker} />)}
      />
    </View>
  );
}
