import type { LucideIcon } from 'lucide-react-native';
import Folder from 'lucide-react-native/icons/folder';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import type { AppLink } from '../../src/domain/links';
import type { WidgetEntry, WidgetSnapshot } from '../../src/types/widgets';
import { Bar, Opens } from './parts';

export interface WidgetKind {
  title: string;
  Symbol: LucideIcon;
  link: AppLink;
  needsPremium: boolean;
  size: 'small' | 'medium';
  face(snapshot: WidgetSnapshot, entry: WidgetEntry): ReactNode;
}

/** Likenesses of the SwiftUI views in ios/FurrowWidgets. */
export const WIDGET_KINDS: WidgetKind[] = [
  {
    title: 'Focus today',
    Symbol: Timer,
    link: { to: 'timer' },
    needsPremium: false,
    size: 'small',
    face: (_, entry) => (
      <>
        <b>
          <span className="figure">{entry.todayFocusMin}</span> min
        </b>
        <span className="muted">{entry.weekFocusMin} min this week</span>
      </>
    ),
  },
  {
    title: 'Weekly goal',
    Symbol: Target,
    link: { to: 'statistics' },
    needsPremium: true,
    size: 'small',
    face: ({ weeklyGoalMin }, entry) =>
      weeklyGoalMin === 0 ? (
        <span className="muted">Set a weekly goal in Settings.</span>
      ) : (
        <>
          <span className="figure">{entry.goalPercent}%</span>
          <Bar percent={entry.goalPercent} />
          <span className="muted">
            {entry.towardGoalMin} of {weeklyGoalMin} min
          </span>
        </>
      ),
  },
  {
    title: 'Quick note',
    Symbol: SquarePen,
    link: { to: 'notes' },
    needsPremium: true,
    size: 'medium',
    face: ({ quickNote }) => (
      <span className={quickNote ? 'note' : 'note muted'}>
        {quickNote || 'Tap to jot down a thought.'}
      </span>
    ),
  },
  {
    title: 'Project progress',
    Symbol: Folder,
    link: { to: 'projects' },
    needsPremium: true,
    size: 'medium',
    face: ({ topProjects }) =>
      topProjects.length === 0 ? (
        <span className="note muted">Tap to start a project.</span>
      ) : (
        topProjects.map(({ id, name, percent }) => (
          <Opens key={id} link={{ to: 'project', id }} className="project">
            <b>{name}</b>
            {percent !== null && <Bar percent={percent} />}
            <span>{percent === null ? 'No tasks' : `${percent}%`}</span>
          </Opens>
        ))
      ),
  },
];
