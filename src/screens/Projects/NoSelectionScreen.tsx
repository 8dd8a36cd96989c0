import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScroll } from '../../components/Screen/ScreenScroll';

/** The detail pane before a project is chosen. */
export function NoSelectionScreen(): ReactElement {
  return (
    <Screen eyebrow="" title="">
      <ScreenScroll>
        <EmptyState
          glyph={FolderOpen}
          title="Pick a project"
          message="Its todos, notes, resources and focus time open here."
        />
      </ScreenScroll>
    </Screen>
  );
}
