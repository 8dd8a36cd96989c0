import type { MarkedToken, Tokens } from 'marked';
import { UserError } from '../../types/errors';
import { startOfDay } from '../days';
import {
  ANY_MARK,
  MARKS,
  SECTIONS,
  SIGNATURE,
  VERBATIM,
  withoutBlankEdges,
} from '../markdownForm';
import { accountFor, dateOf, readDate } from './dates';
import { baseName } from './fileText';
import { markdownBlocks } from './markdownBlocks';
import { repeatInWords } from './repeats';
import {
  emptyProject,
  type ReadContext,
  type Source,
  type SourceProject,
  type SourceTask,
} from './shape';

/** A digit in brackets is a reference, not a checkbox. */
const CHECKBOX = /^\[( ?[xX] ?|[^\]\d]?)\](?:[ \t]+|$)(.*)\n?/m;
const STATES: Record<string, SourceTask['state']> = {
  x: 'done',
  X: 'done',
  '-': 'abandoned',
};
/** A mark, then a date in figures or else the plain words that follow. */
const MARKED = new RegExp(
  `(\\\\?)(${ANY_MARK})(\\ufe0f? ?(\\d+[-/.]\\d+[-/.]\\d+|[\\w ,]{0,120}))`,
  'g',
);

/** Moves the marked dates and repeat out of the task's title. */
function readMarks(task: SourceTask, context: ReadContext): void {
  const values = new Map<string, string>();
  task.title = task.title.replace(
    MARKED,
    (_, escape: string, mark: string, tail: string, written: string) => {
      const value = written.trim();
      // People also use these emoji as mere pictures.
      const isValue =
        mark === MARKS.repeat
          ? /^every /i.test(value)
          : /^\d+[-/.]\d/.test(value) || readDate(value, context.today);
      if (escape || !isValue || values.has(mark)) {
        return mark + tail;
      }
      values.set(mark, value);
      return '\0';
    },
  );
  task.title = task.title
    .split('\0')
    .map(part => part.trim())
    .filter(Boolean)
    .join(' ');

  task.dueDate = dateOf(task, 'Due', values.get(MARKS.due) ?? '', context)?.day;
  const done = dateOf(task, 'Done', values.get(MARKS.done) ?? '', context);
  task.doneAt = done ? startOfDay(done.day, context.zone) : undefined;
  const text = values.get(MARKS.repeat);
  if (text) {
    task.repeat =
      repeatInWords(text, task.dueDate ?? context.today) ?? undefined;
    task.dueDate ??= task.repeat?.anchor;
    if (!task.repeat) {
      accountFor(null, { label: 'Repeat', text }, task, context);
    }
  }
}

/** Takes the tasks out of blocks of Markdown, and tells what text is left. */
class TaskCollector {
  constructor(
    private readonly tasks: SourceTask[],
    private readonly context: ReadContext,
  ) {}

  collect(blocks: MarkedToken[], parent?: SourceTask, lead = ''): string {
    const texts = blocks.map(block => this.fromBlock(block, parent));
    const [only, ...others] = blocks.filter((_, at) => texts[at]?.trim());
    return only?.type === 'code' &&
      only.lang === VERBATIM &&
      !others.length &&
      !lead.trim()
      ? only.text
      : withoutBlankEdges(lead + texts.join(''));
  }

  private fromBlock(block: MarkedToken, parent?: SourceTask): string {
    const before = this.tasks.length;
    let rest = '';
    if (block.type === 'list') {
      rest = block.items
        .map(item => this.fromItem(item, parent))
        .filter(Boolean)
        .join('\n');
    } else if (block.type === 'blockquote' || block.type === 'list_item') {
      rest = this.collect(block.tokens as MarkedToken[], parent);
    }
    return this.tasks.length === before ? block.raw : rest && `${rest}\n`;
  }

  private fromItem(item: Tokens.ListItem, parent?: SourceTask): string {
    const [first, ...blocks] = item.tokens as MarkedToken[];
    const checkbox = first && CHECKBOX.exec(first.raw);
    if (!first || checkbox?.index !== 0) {
      return this.fromBlock(item, parent).trimEnd();
    }
    const [line, mark = '', title = ''] = checkbox;
    const task: SourceTask = {
      parent,
      title,
      state: STATES[mark.trim()] ?? 'open',
      notes: [],
    };
    this.tasks.push(task);
    task.notes.push(this.collect(blocks, task, first.raw.slice(line.length)));
    readMarks(task, this.context);
    return '';
  }
}

/** Cuts a shared project into its checklist, then each note and resource. */
function sharedParts(
  blocks: MarkedToken[],
): { section?: string; title: string; blocks: MarkedToken[] }[] {
  const parts: ReturnType<typeof sharedParts> = [{ title: '', blocks: [] }];
  let section: string | undefined;
  for (const block of blocks) {
    const { depth = 0, text = '' } = block.type === 'heading' ? block : {};
    if (depth === 2 && Object.values<string>(SECTIONS).includes(text)) {
      section = text;
      parts.push({ title: '', blocks: [] });
    } else if (depth === 3 && section) {
      parts.push({ section, title: text, blocks: [] });
    } else {
      parts.at(-1)?.blocks.push(block);
    }
  }
  return parts;
}

/** For a file with no checkboxes. Headings, code and comments stay prose. */
function readLines(
  blocks: MarkedToken[],
  project: SourceProject,
  context: ReadContext,
): string {
  const prose: string[] = [];
  for (const block of blocks) {
    if (!['paragraph', 'list', 'blockquote'].includes(block.type)) {
      prose.push(block.raw);
      continue;
    }
    for (const line of block.raw.split('\n')) {
      const title = line.replace(/^[\s>]*(?:(?:[-*+–—•◦]|\d+[.)])\s)?/, '');
      if (title.trim() !== '') {
        const task: SourceTask = { title, state: 'open', notes: [] };
        readMarks(task, context);
        project.tasks.push(task);
        context.warnings.add(
          'This file has no checkboxes, so each line becomes a todo',
        );
      }
    }
  }
  return withoutBlankEdges(prose.join(''));
}

export function readMarkdown(
  fileName: string,
  text: string,
  context: ReadContext,
): Source {
  const { blocks, asides } = markdownBlocks(text);
  const heading = blocks.find(block => block.type === 'heading');
  const signature = blocks.find(block => block.raw.trim() === SIGNATURE);
  const body = blocks.filter(block => block !== heading && block !== signature);
  const project = emptyProject(heading?.text || baseName(fileName));
  const collector = new TaskCollector(project.tasks, context);

  const prose = asides.map(withoutBlankEdges);
  if (signature) {
    for (const { section, title, blocks: part } of sharedParts(body)) {
      const rest = collector.collect(part);
      if (section === SECTIONS.notes) {
        project.notes.push({ title, body: rest });
      } else if (section === SECTIONS.resources) {
        project.resources.push({ title, value: rest });
      } else {
        prose.push(rest);
      }
    }
  } else {
    const rest = collector.collect(body);
    prose.push(
      project.tasks.length > 0 ? rest : readLines(body, project, context),
    );
    if (project.tasks.length === 0) {
      throw new UserError(
        'This file has no tasks. Lines in headings, code blocks and comments don’t count.',
      );
    }
  }
  // Taking the tasks out leaves gaps.
  const note = prose
    .filter(Boolean)
    .join('\n\n')
    .replace(/\n{3,}/g, '\n\n');
  project.notes.push({ title: '', body: note });
  return { name: 'Markdown', projects: [project] };
}
