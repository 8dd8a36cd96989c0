import { UserError } from '../../types/errors';
import { LIMITS, formatLimit } from '../../types/limits';

export const MAX_FILE_BYTES = LIMITS.fileMegabytes * 1024 * 1024;

/** Cells, values and line ends. Real files reach another limit first; this one bounds a parser's memory. */
const MAX_TOKEN_COUNT = 40 * LIMITS.fileRecords;
const LONGEST_ROW = 5_000_000;
const MOST_JSON_DEPTH = 200;

export function refuseTooLarge(bytes: number, what = 'This file'): void {
  if (bytes > MAX_FILE_BYTES) {
    throw new UserError(
      `${what} is over ${LIMITS.fileMegabytes} MB, the most that Furrow reads.`,
    );
  }
}

export function refuseTooMany(records: number, pieces = 0): void {
  if (records > LIMITS.fileRecords || pieces > MAX_TOKEN_COUNT) {
    throw new UserError(
      `This file holds over ${formatLimit(LIMITS.fileRecords)} items, the most that Furrow reads.`,
    );
  }
}

export const tooDeep = (): UserError =>
  new UserError('This file is nested too deeply for Furrow to read.');

/** A hundred levels of four spaces. The lexer recurses at each. */
const DEEP_LINE = /^(?:[ \t>]|[-*+][ \t]|\d{1,9}[.)][ \t]){400}[ \t]*\S/m;

export function refuseDeepMarkdown(text: string): void {
  if (DEEP_LINE.test(text)) {
    throw tooDeep();
  }
}

function refuseLongRow(length: number): void {
  if (length > LONGEST_ROW) {
    throw new UserError(
      'One row or line of this file is over 5 million characters long, the most that Furrow reads.',
    );
  }
}

const TAB = 0x09;
const LF = 0x0a;
const CR = 0x0d;
const SPACE = 0x20;
const QUOTE = 0x22;
const COMMA = 0x2c;
const SEMICOLON = 0x3b;
const OPEN_LIST = 0x5b;
const BACKSLASH = 0x5c;
const CLOSE_LIST = 0x5d;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;

const isFiller = (code: number): boolean =>
  code <= SPACE || code === QUOTE || code === COMMA || code === SEMICOLON;

// The scans below build nothing, so they refuse a file before a parser spends memory on it.

/** Counts the rows that hold something. In a table, a quoted line end is inside its row. */
export function measureRows(text: string, isTable: boolean): number {
  let rows = 0;
  let pieces = 0;
  let rowStart = 0;
  let isBlank = true;
  let isQuoted = false;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    refuseLongRow(at - rowStart);
    if (!isFiller(code)) {
      rows += isBlank ? 1 : 0;
      isBlank = false;
    } else if (code === LF || code === CR) {
      isBlank ||= !isQuoted;
      rowStart = isQuoted ? rowStart : at;
      pieces += 4;
      refuseTooMany(rows, pieces);
    } else if (isTable && code === QUOTE) {
      isQuoted = !isQuoted && (at === 0 || isFiller(text.charCodeAt(at - 1)));
      // The parser keeps an error for each quote in the middle of a cell.
      pieces += !isQuoted && !isFiller(text.charCodeAt(at + 1)) ? 200 : 0;
    } else if (isTable && (code === TAB || code > SPACE)) {
      pieces += 1;
    }
  }
  refuseTooMany(rows, pieces);
  return rows;
}

/** Every record has an "id", in a backup and in Super Productivity alike. */
export function measureJson(text: string): void {
  let records = 0;
  let pieces = 0;
  let depth = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    if (code === QUOTE) {
      const start = at++;
      while (at < text.length && text.charCodeAt(at) !== QUOTE) {
        at += text.charCodeAt(at) === BACKSLASH ? 2 : 1;
      }
      records += at - start === 3 && text.startsWith('"id', start) ? 1 : 0;
    } else if (code === OPEN_LIST || code === OPEN_OBJECT) {
      pieces += 3;
      refuseTooMany(records, pieces);
      if (++depth > MOST_JSON_DEPTH) {
        throw tooDeep();
      }
    } else if (code === CLOSE_LIST || code === CLOSE_OBJECT) {
      depth--;
    } else if (code === COMMA) {
      pieces += 2;
    }
  }
  refuseTooMany(records, pieces);
}
