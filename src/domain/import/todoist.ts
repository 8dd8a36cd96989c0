import { memoize } from 'es-toolkit/function';
import * as z from 'zod';
import { accountFor, monthTranslator, readDate, type ReadDate } from './dates';
import { baseName, keyword, tidy } from './fileText';
import { AT_A_TIME, repeatInWords } from './repeats';
import {
  emptyProject,
  type ReadContext,
  type Source,
  type SourceProject,
  type SourceResource,
  type SourceTask,
} from './shape';
import {
  forEachRow,
  numberIn,
  rowOf,
  type Header,
  type Row,
  type Table,
} from './table';
import { SECTIONS_LEFT_OUT, SHIFTED_ROWS } from './Warnings';

const LOWEST_PRIORITY = 4;
const HEADING_MARK = '* ';
/** " [id]" ends a file's name, before the " (1)" of a second download. */
const FILE_ID = / ?\[\w+\]( ?\(?\d+\)?)?$/;
const ATTACHMENT = /\[\[file (\{(?:(?!\[\[file ).){0,20000}?\})\]\]/g;
/** How the AUTHOR and RESPONSIBLE columns name someone. */
const PERSON = /\(\d+\)$/;

const attachmentSchema = z.object({
  file_name: z.string().nullish(),
  file_url: z.string().nullish(),
  title: z.string().nullish(),
  url: z.string().nullish(),
});

function attachmentIn(json: string): SourceResource | null {
  try {
    const file = attachmentSchema.parse(JSON.parse(json));
    const value = file.file_url ?? file.url;
    const title = file.file_name ?? file.title ?? '';
    return value ? { title: tidy(title), value: tidy(value) } : null;
  } catch {
    return null;
  }
}

/** Moves a comment's attachments to the project, and leaves their names. */
const withoutAttachments = (comment: string, project: SourceProject): string =>
  comment.replace(ATTACHMENT, (whole, json: string) => {
    const resource = attachmentIn(json);
    if (!resource) {
      return whole;
    }
    project.resources.push(resource);
    return `Attachment: ${resource.title || resource.value}`;
  });

/** A stray comma puts words under a number's heading, or a number under a person's. */
const isShifted = (row: Row, header: Header): boolean =>
  row.isBroken ||
  /^\d$/.test(row.get('author')) ||
  (row.cells.length !== header.names.length &&
    Number.isNaN(
      numberIn(row.get('priority').replace(/^p(?=\d)/i, '')) +
        numberIn(row.get('indent')),
    ));

/** A comma in a sentence has a space after it. Null unless closing those up makes the row line up. */
function rejoined({ cells }: Row, header: Header): Row | null {
  // Tidied text has no NULs, so they can stand for the true separators.
  const joined = cells
    .join('\0')
    .replaceAll('\0 ', `${header.delimiter} `)
    .split('\0');
  const row = rowOf(joined, header);
  return joined.length < cells.length &&
    row.get('content') !== '' &&
    !isShifted(row, header)
    ? row
    : null;
}

/** The words of a row whose columns can't be trusted, less its title and anyone's name. */
const strayText = (row: Row): string =>
  row.cells
    .map(cell => cell.trim())
    .filter(cell => !/^\d?$/.test(cell) && !PERSON.test(cell))
    .filter(cell => cell !== row.get('type') && cell !== row.get('content'))
    .join(', ');

type Scheduler = (task: SourceTask, row: Row) => void;

/** Reads DATE and DEADLINE. Free text is slow to read, and a file repeats most of it. */
function createScheduler(context: ReadContext): Scheduler {
  const { today, warnings } = context;
  const translator = memoize(monthTranslator);
  const dateIn = memoize((text: string) => readDate(text, today));
  const repeatIn = memoize((text: string) => repeatInWords(text, today));

  return (task, row) => {
    const read = (column: string, label: string): ReadDate | null => {
      const text = row.get(column);
      const inEnglish = translator(row.get(`${column}lang`) || 'en');
      return text === ''
        ? null
        : accountFor(dateIn(inEnglish(text)), { label, text }, task, context);
    };
    const repeat = repeatIn(row.get('date'));
    const date = repeat
      ? accountFor(
          { day: repeat.anchor, isRelative: true },
          { label: 'Date', text: row.get('date') },
          task,
          context,
        )
      : read('date', 'Date');
    const deadline = read('deadline', 'Deadline');
    task.repeat = repeat ?? undefined;
    task.dueDate = (deadline ?? date)?.day;
    if (deadline && date && date.day !== deadline.day) {
      task.notes.push(`Planned: ${date.day}`);
    }
    warnings.lacks(task.title, {
      'times of day': repeat ? AT_A_TIME.test(row.get('date')) : date?.at,
    });
  };
}

type RowKind = 'task' | 'heading' | 'comment' | 'meta' | 'unknown';

function kindOf(row: Row): RowKind {
  const content = row.get('content');
  // People who add a row by hand often leave its type out.
  switch (
    keyword(
      row.get('type') || (content || row.get('description') ? 'task' : 'meta'),
    )
  ) {
    case 'task':
      return content.startsWith(HEADING_MARK) ? 'heading' : 'task';
    case 'section':
      return 'heading';
    case 'note':
      return 'comment';
    case 'meta':
      return 'meta';
    default:
      return 'unknown';
  }
}

function readProject(
  { name, text, header }: Table,
  { warnings }: ReadContext,
  schedule: Scheduler,
): SourceProject {
  const project = emptyProject(baseName(name).replace(FILE_ID, ''));
  /** The tasks that the next one could be under, outermost first. */
  const parents: { indent: number; task: SourceTask }[] = [];
  let heading = '';
  /** What a comment belongs to. Without a task, it is the project's. */
  let above: SourceTask | undefined;

  const comment = (body: string): void => {
    if (above) {
      above.notes.push(body);
    } else if (body !== '') {
      project.notes.push({ title: heading, body });
    }
  };

  const place = (kind: RowKind, title: string, indent: number): void => {
    while ((parents.at(-1)?.indent ?? 0) >= indent) {
      parents.pop();
    }
    if (kind === 'task') {
      above = { title, state: 'open', notes: [], parent: parents.at(-1)?.task };
      parents.push({ indent, task: above });
      project.tasks.push(above);
    } else {
      above = undefined;
      heading = title.startsWith(HEADING_MARK) ? title.slice(2) : title;
      warnings.add(SECTIONS_LEFT_OUT, heading);
    }
  };

  forEachRow(text, header, written => {
    const row =
      (isShifted(written, header) && rejoined(written, header)) || written;
    if (row !== written) {
      warnings.add(
        'Stray commas are read as part of the text',
        row.get('content'),
      );
    }
    const kind = kindOf(row);
    const content = row.get('content');
    const shifted = isShifted(row, header);
    if (kind === 'unknown') {
      warnings.add(
        'Rows that aren’t a task, section or comment are left out',
        content || row.get('type'),
      );
    }
    if (kind === 'unknown' || kind === 'meta') {
      return;
    }
    const indent = shifted ? 1 : numberIn(row.get('indent'));
    if (kind === 'comment') {
      comment(withoutAttachments(content, project));
    } else {
      place(kind, content, indent > 1 ? indent : 1);
    }
    comment(shifted ? strayText(row) : row.get('description'));
    if (shifted) {
      warnings.add(SHIFTED_ROWS, content);
    } else if (kind === 'task' && above) {
      schedule(above, row);
      warnings.lacks(content, {
        priorities: ![0, LOWEST_PRIORITY].includes(
          numberIn(row.get('priority')),
        ),
        durations: row.get('duration'),
        assignees: row.get('responsible'),
        'indents, which aren’t numbers': Number.isNaN(indent),
      });
    }
  });
  return project;
}

/** Each table is one project. */
export function readTodoist(tables: Table[], context: ReadContext): Source {
  const schedule = createScheduler(context);
  return {
    name: 'Todoist',
    projects: tables.map(table => readProject(table, context, schedule)),
  };
}
