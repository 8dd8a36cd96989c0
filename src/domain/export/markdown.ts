import type { TimeZone } from '../../ports/Clock';
import type { NoteText, ResourceInput, Step, Todo } from '../../types/records';
import { dayAt } from '../days';
import {
  ANY_MARK,
  MARKS,
  SECTIONS,
  SIGNATURE,
  VERBATIM,
  withoutBlankEdges,
} from '../markdownForm';
import { describeRepeat } from '../repeatWording';

type Tickable = Pick<Step, 'title' | 'done'>;

export interface SharedTodo
  extends Tickable, Pick<Todo, 'dueDate' | 'repeat' | 'completedAt'> {
  note: string;
  steps: Tickable[];
}

export interface SharedProject {
  name: string;
  todos: SharedTodo[];
  notes: NoteText[];
  resources: ResourceInput[];
}

/** A line that opens a checkbox or any block but a simple list, or that is indented. */
const NOT_PLAIN =
  /^(?:[-*] |\d+\. )?(?:[ \t+>#=_`~<[%–—•◦]|(?:[-*]|\d+[.)](?= |$))(?! [^\s\-*\d]))/m;

const oneLine = (text: string): string =>
  text.replace(/[\r\n\u2028\u2029]+/g, ' ');

/** Text that reads back the same: as it is if plain, else fenced. */
function verbatim(whole: string): string {
  const text = withoutBlankEdges(whole);
  if (!NOT_PLAIN.test(text)) {
    return text;
  }
  let fence = '```';
  while (text.includes(fence)) {
    fence += fence;
  }
  return `${fence}${VERBATIM}\n${text}\n${fence}`;
}

/** Markdown drops the #s that end a heading, so a title's own get a closing one. */
const heading = (marks: string, title: string): string =>
  `${marks} ${oneLine(title)}${title.endsWith('#') ? ' #' : ''}`.trimEnd();

const indented = (text: string): string =>
  text
    .split(/\r\n?|\n/)
    .map(line => line && `  ${line}`)
    .join('\n');

const checkbox = ({ title, done }: Tickable): string =>
  `- [${done ? 'x' : ' '}] ${oneLine(title).replace(new RegExp(ANY_MARK, 'g'), '\\$&')}`;

function todoLines(todo: SharedTodo, zone: TimeZone): string[] {
  const { repeat, dueDate, completedAt, note, steps } = todo;
  const title = [
    checkbox(todo),
    repeat &&
      `${MARKS.repeat} ${describeRepeat(repeat).replace('Every', 'every')}`,
    dueDate && `${MARKS.due} ${dueDate}`,
    completedAt !== null && `${MARKS.done} ${dayAt(completedAt, zone)}`,
  ];
  return [
    title.filter(Boolean).join(' '),
    ...(note.trim() ? ['', indented(verbatim(note)), ''] : []),
    ...steps.map(step => indented(checkbox(step))),
  ];
}

const section = (name: string, items: NoteText[]): string[] =>
  items.length === 0
    ? []
    : [
        heading('##', name),
        ...items.flatMap(({ title, body }) => [
          heading('###', title),
          verbatim(body),
        ]),
      ];

export function projectMarkdown(
  { name, todos, notes, resources }: SharedProject,
  zone: TimeZone,
): string {
  const blocks = [
    heading('#', name),
    todos
      .flatMap(todo => todoLines(todo, zone))
      .join('\n')
      .trimEnd(),
    ...section(SECTIONS.notes, notes),
    ...section(
      SECTIONS.resources,
      resources.map(({ title, value }) => ({ title, body: value })),
    ),
    SIGNATURE,
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}
