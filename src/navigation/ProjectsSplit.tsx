import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { layout } from '../components/layout';
import { WIDTH } from '../constants/tokens';
import {
  BesideListContext,
  PaneWidthContext,
  useIsWide,
  usePaneWidth,
} from '../hooks/useLayout';
import { themedStyles } from '../hooks/useTheme';
import { NoSelectionScreen } from '../screens/Projects/NoSelectionScreen';
import {
  ProjectsScreen,
  type ListFilter,
  type ProjectsScreenProps,
} from '../screens/Projects/ProjectsScreen';

/** The list's props while it is the stack's first screen, and null while it stands beside the stack. */
const StackedListContext = createContext<ProjectsScreenProps | null>(null);

export function ProjectsRoot(): ReactElement {
  const list = useContext(StackedListContext);
  return list ? <ProjectsScreen {...list} /> : <NoSelectionScreen />;
}

/** The stack keeps its place in the tree at every width, and with it the selection and any typing. */
export function ProjectsSplit({
  selectedId,
  children: stack,
}: {
  selectedId?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const stackWidth = usePaneWidth() - (isWide ? WIDTH.listPane : 0);
  const [filter, onFilter] = useState<ListFilter>({
    status: 'active',
    search: '',
  });
  const list = useMemo(() => ({ filter, onFilter }), [filter]);

  return (
    <View style={styles.split}>
      {isWide && (
        <View style={styles.list}>
          <PaneWidthContext value={WIDTH.listPane}>
            <ProjectsScreen {...list} selectedId={selectedId} />
          </PaneWidthContext>
        </View>
      )}
      <View style={layout.fill}>
        <StackedListContext value={isWide ? null : list}>
          <BesideListContext value={isWide}>
            <PaneWidthContext value={stackWidth}>{stack}</PaneWidthContext>
          </BesideListContext>
        </StackedListContext>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  split: { flex: 1, flexDirection: 'row' },
  list: {
    width: WIDTH.listPane,
    borderRightWidth: 1,
    borderRightColor: colors.track,
  },
}));
