import type { TemplateItem } from '../types/views';
import { PROJECT_COLORS } from './projectLooks';

const prompts = (...questions: string[]): string =>
  `${questions.join('\n\n\n')}\n`;

const templates: Omit<TemplateItem, 'builtIn'>[] = [
  {
    id: 'product-launch',
    name: 'Product launch',
    look: { icon: 'rocket', color: PROJECT_COLORS.Blue },
    todos: [
      'Name the audience',
      'Write the one-line promise',
      'Set the price',
      'Invite testers',
      'Record the demo',
      'Write the press note',
      'Publish and announce',
      'Review the first week',
    ],
    notes: [
      {
        title: 'Launch brief',
        body: prompts(
          'Who is it for?',
          'What do they use today?',
          'How will we know it worked?',
        ),
      },
    ],
    resources: [
      {
        title: 'Announcement outline',
        kind: 'text',
        value:
          'The problem, what is new, one picture, the price, where to get it.',
      },
    ],
  },
  {
    id: 'research-paper',
    name: 'Research paper',
    look: { icon: 'graduation-cap', color: PROJECT_COLORS.Violet },
    todos: [
      'State the question',
      'Collect and read the sources',
      'Outline the argument',
      'Draft the method and results',
      'Draft the introduction',
      'Ask for feedback',
      'Check every citation',
      'Submit',
    ],
    notes: [
      {
        title: 'Reading log',
        body: prompts(
          'Which source?',
          'What does it claim?',
          'Where does it fit my argument?',
        ),
      },
    ],
    resources: [],
  },
  {
    id: 'client-project',
    name: 'Client project',
    look: { icon: 'briefcase', color: PROJECT_COLORS.Teal },
    todos: [
      'Hold the kickoff call',
      'Agree the scope and fee',
      'Send the contract',
      'Deliver the first version',
      'Work through the feedback',
      'Hand over the final files',
      'Send the invoice',
    ],
    notes: [
      {
        title: 'Kickoff questions',
        body: prompts(
          'What must be true at the end?',
          'What is out of scope?',
          'Who signs it off, and by when?',
        ),
      },
    ],
    resources: [],
  },
  {
    id: 'exam-preparation',
    name: 'Exam preparation',
    look: { icon: 'book-open', color: PROJECT_COLORS.Green },
    todos: [
      'List the topics',
      'Rate each topic from weak to strong',
      'Make flash cards for the weak ones',
      'Sit a timed past paper',
      'Go over every mistake',
      'Sit a second past paper',
      'Pack for the day',
    ],
    notes: [
      {
        title: 'Mistake log',
        body: prompts(
          'What was asked?',
          'What did I get wrong?',
          'What will I do next time?',
        ),
      },
    ],
    resources: [],
  },
  {
    id: 'home-renovation',
    name: 'Home renovation',
    look: { icon: 'hammer', color: PROJECT_COLORS.Amber },
    todos: [
      'Measure the room',
      'Set a budget with a reserve',
      'Check which permits are needed',
      'Get three quotes',
      'Order the materials',
      'Clear and cover the room',
      'Walk through and list the fixes',
    ],
    notes: [
      {
        title: 'Measurements',
        body: prompts(
          'Walls and ceiling',
          'Doors and windows',
          'Sockets and pipes',
        ),
      },
    ],
    resources: [
      {
        title: 'Questions for each quote',
        kind: 'text',
        value:
          'What is included? When can you start? How long will it take? Are you insured?',
      },
    ],
  },
  {
    id: 'trip',
    name: 'Trip',
    look: { icon: 'plane', color: PROJECT_COLORS.Indigo },
    todos: [
      'Choose the dates',
      'Check passports and visas',
      'Book the travel',
      'Book somewhere to stay',
      'Arrange insurance',
      'Download maps and tickets',
      'Pack',
    ],
    notes: [
      {
        title: 'Packing list',
        body: '- Passport and tickets\n- Chargers and adapter\n- Medicine\n- Clothes for the weather\n',
      },
    ],
    resources: [],
  },
  {
    id: 'event',
    name: 'Event',
    look: { icon: 'party-popper', color: PROJECT_COLORS.Pink },
    todos: [
      'Fix the date and budget',
      'Write the guest list',
      'Reserve a place',
      'Send the invitations',
      'Arrange food and drink',
      'Confirm the numbers',
      'Send thank-you notes',
    ],
    notes: [
      {
        title: 'Running order',
        body: prompts('Before the guests arrive', 'During', 'Clearing up'),
      },
    ],
    resources: [],
  },
];

export const BUILT_IN_TEMPLATES: TemplateItem[] = templates.map(template => ({
  ...template,
  builtIn: true,
}));
