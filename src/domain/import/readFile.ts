import { UserError } from '../../types/errors';
import { BACKUP_FORMAT } from '../backupForm';
import { SIGNATURE } from '../markdownForm';
import { baseName, decodeText, fieldsOf, keyword, tidy } from './fileText';
import { fit } from './fit';
import {
  measureJson,
  measureRows,
  refuseDeepMarkdown,
  refuseTooLarge,
  refuseTooMany,
} from './limits';
import { readMarkdown } from './markdown';
import {
  recordCount,
  type Imported,
  type ReadContext,
  type Source,
} from './shape';
import {
  readSuperProductivity,
  superProductivityStateIn,
} from './superProductivity';
import {
  CHECKLIST_LINE,
  possibleHeaders,
  type Header,
  type Table,
} from './table';
import { readTickTick } from './tickTick';
import { readTodoist } from './todoist';
import { isZip, unzip } from './unzip';
import { Warnings } from './Warnings';

const COLUMNS = {
  Todoist: {
    needed: ['TYPE', 'CONTENT'],
    usual: ['PRIORITY', 'INDENT', 'DATE_LANG'],
  },
  TickTick: {
    needed: ['List Name', 'Title'],
    usual: ['Folder Name', 'Is Check list', 'Is All Day'],
  },
};

/** What comes along when JSON is copied from a chat or a web page. */
const JSON_LEAD = /^(?:(?:```|\/\/).*\s+){0,20}/;
/** Not "[", which also opens a Markdown link or checkbox. */
const JSON_START = /^(?:\{\s*(?:["}]|$)|\[\s*(?:\[\s*)?[{"]|(?:\[\s*){3})/;
const OTHER_DOCUMENT =
  /^\s*(?:\{\\rtf|<\?xml|<!doctype|<html|%PDF|BEGIN:VCALENDAR)/i;

const unknownKind = (what: string): UserError =>
  new UserError(
    `${what} Furrow reads its own backups, Markdown checklists, and exports from Todoist, TickTick and Super Productivity.`,
  );

/** A backup is checked against the records' own rules, further up. */
type RawBackup = { backup: Record<string, unknown> };

/** Null if none is that app's. */
function findHeader(
  headers: Header[],
  app: keyof typeof COLUMNS,
): Header | null {
  const { needed, usual } = COLUMNS[app];
  const missingFrom = (header: Header, columns: string[]): string[] =>
    columns.filter(column => !header.names.includes(keyword(column)));
  const complete = headers.find(
    header => missingFrom(header, needed).length === 0,
  );
  const partial = headers.find(
    header => missingFrom(header, usual).length <= 1,
  );
  if (!complete && partial) {
    throw new UserError(
      `This ${app} file has no “${missingFrom(partial, needed)[0]}” column. Export it again.`,
    );
  }
  return complete ?? null;
}

function readJson(text: string, context: ReadContext): Source | RawBackup {
  measureJson(text);
  let json: unknown;
  try {
    json = JSON.parse(text.endsWith('```') ? text.slice(0, -3) : text);
  } catch {
    // The engine's own message would quote the file, which can hold passwords.
    throw new UserError(
      'This file is cut off or damaged: it isn’t complete, valid JSON. Export or download it again.',
    );
  }
  if (fieldsOf(json).format === BACKUP_FORMAT) {
    return { backup: fieldsOf(json) };
  }
  const state = superProductivityStateIn(json);
  if (!state) {
    throw unknownKind(
      'This JSON file is from an app that Furrow doesn’t know.',
    );
  }
  return readSuperProductivity(state, context);
}

/** Anything at all can be read as a todo a line, so here the file's name has to help. */
function refuseOtherKinds(name: string, text: string): void {
  if (CHECKLIST_LINE.test(text)) {
    return;
  }
  if (/\.[ct]sv$/i.test(name) && possibleHeaders(text).length > 0) {
    throw unknownKind('This table doesn’t have the columns of an export.');
  }
  if (/\.json$/i.test(name) || OTHER_DOCUMENT.test(text)) {
    throw unknownKind('This kind of file can’t be imported.');
  }
}

function readText(
  name: string,
  bytes: Uint8Array,
  context: ReadContext,
): Source | RawBackup {
  const text = decodeText(bytes);
  const content = text.trim();
  if (content === '') {
    throw new UserError('This file is empty. Export it again.');
  }
  const json = content.replace(JSON_LEAD, '');
  // A checklist can open with a code block of JSON.
  if (
    JSON_START.test(json) &&
    (json === content || !CHECKLIST_LINE.test(json))
  ) {
    return readJson(json, context);
  }
  const headers = content.endsWith(SIGNATURE) ? [] : possibleHeaders(text);
  const todoist = findHeader(headers, 'Todoist');
  const header = todoist ?? findHeader(headers, 'TickTick');
  if (header) {
    measureRows(text, true);
    const table = { name, text: tidy(text), header };
    return todoist
      ? readTodoist([table], context)
      : readTickTick(table, context);
  }
  refuseDeepMarkdown(text);
  measureRows(text, false);
  refuseOtherKinds(name, text);
  return readMarkdown(name, tidy(text), context);
}

function readZip(zip: Uint8Array, context: ReadContext): Source | RawBackup {
  const files = unzip(zip);
  const [only] = files;
  if (only && files.size === 1) {
    return readText(...only, context);
  }
  const tables: Table[] = [];
  let rows = 0;
  for (const [name, bytes] of files) {
    let text = '';
    let header: Header | null = null;
    try {
      text = decodeText(bytes);
      header = findHeader(possibleHeaders(text), 'Todoist');
    } catch {
      // Listed below, so that one bad file does not stop the rest.
    }
    if (header) {
      rows += measureRows(text, true);
      refuseTooMany(rows);
      tables.push({ name, text: tidy(text), header });
    } else {
      context.warnings.add(
        'Files that aren’t Todoist projects in UTF-8 are left out',
        baseName(name),
      );
    }
  }
  if (tables.length === 0) {
    throw new UserError(
      'This file holds no Todoist projects. If it is a spreadsheet, save it as CSV. If it is a ZIP of other files, unzip it first.',
    );
  }
  return readTodoist(tables, context);
}

/** Tells the file's kind from its content and reads it. Every refusal is a `UserError`. */
export function readFile(
  name: string,
  bytes: Uint8Array,
  where: Omit<ReadContext, 'warnings'>,
): Imported | RawBackup {
  refuseTooLarge(bytes.length);
  const context = { ...where, warnings: new Warnings() };
  const source = isZip(bytes)
    ? readZip(bytes, context)
    : readText(name, bytes, context);
  if ('backup' in source) {
    return source;
  }
  const imported = fit(source, context.warnings);
  const records = recordCount(imported);
  refuseTooMany(records);
  if (records === 0) {
    throw new UserError(
      [
        `This ${source.name} file has no projects, tasks or notes in it.`,
        ...imported.warnings,
      ].join(' '),
    );
  }
  return imported;
}
