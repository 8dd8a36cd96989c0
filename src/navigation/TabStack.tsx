import {
  createNativeStackNavigator,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { NoteScreen } from '../screens/Note/NoteScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { ProjectScreen } from '../screens/Project/ProjectScreen';
import { QuickNotesScreen } from '../screens/QuickNotes/QuickNotesScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeleted/RecentlyDeletedScreen';
import { SearchScreen } from '../screens/Search/SearchScreen';
import { SessionLogScreen } from '../screens/SessionLog/SessionLogScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { StatisticsScreen } from '../screens/Statistics/StatisticsScreen';
import { TemplateScreen } from '../screens/Templates/TemplateScreen';
import { TemplatesScreen } from '../screens/Templates/TemplatesScreen';
import { TimerScreen } from '../screens/Timer/TimerScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { TodoScreen } from '../screens/Todo/TodoScreen';
import type { StackRoutes, TabName } from '../types/routes';
import { ProjectsRoot, ProjectsSplit } from './ProjectsSplit';

const Stack = createNativeStackNavigator<StackRoutes>();

export const TAB_ROOTS: Record<TabName, ComponentType> = {
  Home: HomeScreen,
  Projects: ProjectsRoot,
  Timer: TimerScreen,
  Statistics: StatisticsScreen,
  Settings: SettingsScreen,
};

const besideProjectList: NativeStackNavigatorProps['layout'] = ({
  state,
  children,
}) => {
  const params = state.routes.find(route => route.name === 'Project')
    ?.params as StackRoutes['Project'] | undefined;
  return <ProjectsSplit selectedId={params?.id}>{children}</ProjectsSplit>;
};

export function TabStack({
  route: { name },
}: {
  route: { name: TabName };
}): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName="Root"
      screenOptions={{ headerShown: false }}
      layout={name === 'Projects' ? besideProjectList : undefined}
    >
      <Stack.Screen name="Root" component={TAB_ROOTS[name]} />
      <Stack.Screen name="Project" component={ProjectScreen} />
      <Stack.Screen name="Todo" component={TodoScreen} />
      <Stack.Screen name="Note" component={NoteScreen} />
      <Stack.Screen name="QuickNotes" component={QuickNotesScreen} />
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="SessionLog" component={SessionLogScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="Template" component={TemplateScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
