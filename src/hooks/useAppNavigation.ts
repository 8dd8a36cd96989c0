import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { newId } from '../domain/ids';
import type { StackRoutes, TabName, TabRoutes } from '../types/routes';

type Navigation = NavigationProp<StackRoutes & TabRoutes>;

export interface AppNavigation {
  /** Opens a screen on top of the current tab. */
  navigate: Navigation['navigate'];
  goBack(): void;
  openTab(tab: TabName): void;
  /** In the Projects tab, where an iPad shows the list beside it. */
  openProject(id: string): void;
  newNote(projectId: string | null): void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<Navigation>();
  return useMemo(
    () => ({
      navigate: navigation.navigate,
      // A second tap may arrive from a screen that has just been left.
      goBack: () => navigation.isFocused() && navigation.goBack(),
      openTab: tab => navigation.navigate(tab, { screen: 'Root', pop: true }),
      openProject: id =>
        navigation.navigate('Projects', {
          screen: 'Project',
          params: { id },
          initial: false,
          pop: true,
        }),
      newNote: projectId =>
        navigation.navigate('Note', { id: newId(), projectId, isNew: true }),
    }),
    [navigation],
  );
}
