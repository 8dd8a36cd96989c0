import { PROJECT_COLORS } from '../../src/constants/projectLooks';
import type { NoteText, Project, ResourceInput } from '../../src/types/records';

interface DemoTodo {
  title: string;
  dueInDays?: number;
  weekly?: boolean;
  steps?: string[];
}

export interface DemoProject extends Pick<
  Project,
  'name' | 'icon' | 'color' | 'status'
> {
  open: DemoTodo[];
  done: string[];
  notes?: NoteText[];
  resources?: ResourceInput[];
  /** Sessions a day, from today backwards. The pattern repeats. */
  rhythm?: number[];
  leftOff?: string;
}

export const DEMO_QUICK_NOTE =
  'Ask the library about the interloan\nThey close at five on Fridays.';

export const DEMO_PROJECTS: DemoProject[] = [
  {
    name: 'Launch',
    icon: 'rocket',
    color: PROJECT_COLORS.Blue,
    status: 'active',
    open: [
      { title: 'Write the press note', dueInDays: -2 },
      {
        title: 'Record the demo',
        dueInDays: 1,
        steps: ['Write the script', 'Tidy the sample account', 'Add captions'],
      },
      { title: 'Set the price' },
      { title: 'Invite testers', dueInDays: 8 },
      { title: 'Send the weekly update', dueInDays: 3, weekly: true },
      { title: 'Choose the screenshots' },
      { title: 'Proofread the landing page' },
      { title: 'Prepare answers for support' },
      { title: 'Plan the first update' },
    ],
    done: ['Name the audience', 'Pick a launch date', 'Register the domain'],
    notes: [
      {
        title: 'Positioning',
        body: 'For people with three things on the go and one free hour.\n\n- Lead with the calm, not the features\n- One price, paid once\n- Show it working in the first ten seconds',
      },
      {
        title: 'Tester feedback',
        body: 'Nobody found the export button. Everybody found the timer.',
      },
    ],
    resources: [
      { title: 'Press kit', kind: 'link', value: 'https://example.com/press' },
      { title: 'Tagline', kind: 'text', value: 'One row at a time.' },
    ],
    rhythm: [1, 1, 2, 1, 0, 0, 1, 2, 0],
    leftOff: 'The opening paragraph works. It needs a quote next.',
  },
  {
    name: 'Thesis',
    icon: 'graduation-cap',
    color: PROJECT_COLORS.Violet,
    status: 'active',
    open: [
      { title: 'Revise chapter 2', dueInDays: 0 },
      { title: 'Redraw the soil map' },
      { title: 'Write the abstract', dueInDays: 20 },
    ],
    done: [
      'Agree the question',
      'Read the core papers',
      'Collect the samples',
      'Clean the data',
      'Draft chapter 1',
      'Draft chapter 2',
      'Book the defence room',
    ],
    notes: [
      {
        title: 'Supervision, week 14',
        body: 'Move the method before the site description, and explain the gap in the March readings.',
      },
    ],
    rhythm: [2, 2, 3, 3, 1, 0, 1],
    leftOff: 'Section 2.3 still needs the second table.',
  },
  {
    name: 'Kitchen',
    icon: 'hammer',
    color: PROJECT_COLORS.Amber,
    status: 'active',
    open: [
      { title: 'Order tiles', dueInDays: 0 },
      { title: 'Book the electrician', dueInDays: 5 },
      { title: 'Oil the worktop' },
    ],
    done: ['Measure the walls', 'Choose the sink', 'Clear the cupboards'],
    resources: [
      {
        title: 'Wall paint',
        kind: 'text',
        value: 'Chalk white, eggshell, 5 litres',
      },
    ],
    rhythm: [0, 0, 0, 1, 0, 0, 0, 0, 2, 0, 0],
  },
  {
    name: 'Reading',
    icon: 'book-open',
    color: PROJECT_COLORS.Green,
    status: 'active',
    open: [],
    done: [],
    notes: [
      {
        title: 'To borrow',
        body: 'Something on hedgerows, and a short history of maps.',
      },
      { title: 'Book club', body: 'Second Tuesday of the month, upstairs.' },
    ],
  },
  {
    name: 'Lisbon trip',
    icon: 'plane',
    color: PROJECT_COLORS.Teal,
    status: 'archived',
    open: [],
    done: ['Book the flights', 'Find a room', 'Print the photos'],
  },
];
