import type { NavigatorScreenParams } from '@react-navigation/native';

export type ProjectSegment = 'todos' | 'notes' | 'resources' | 'focus';

/** Every tab has a stack with these screens, so Back always returns to where the user was. */
export type StackRoutes = {
  Root: undefined;
  Project: { id: string; segment?: ProjectSegment };
  Todo: { id: string };
  /** `projectId` is where the note goes if it is new. */
  Note: { id: string; projectId: string | null; isNew?: boolean };
  QuickNotes: undefined;
  Today: undefined;
  Search: undefined;
  SessionLog: { projectId: string | null };
  Templates: undefined;
  Template: { id: string };
  RecentlyDeleted: undefined;
  Privacy: undefined;
};

export type TabName = 'Home' | 'Projects' | 'Timer' | 'Statistics' | 'Settings';

export type TabRoutes = Record<
  TabName,
  NavigatorScreenParams<StackRoutes> | undefined
>;

export interface ScreenProps<Name extends keyof StackRoutes> {
  route: { params: StackRoutes[Name] };
}
