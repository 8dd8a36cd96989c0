import { takeWhile } from 'es-toolkit/array';
import Papa from 'papaparse';
import { UserError } from '../../types/errors';
import { normalized } from '../text';
import { keyword } from './fileText';

const DELIMITERS = [',', ';', '\t'];
const HEADER_REACH = { characters: 20_000, lines: 40 };
export const CHECKLIST_LINE = /^[ >]*(?:[-*+]|\d+\.) \[.\] /m;
/** Finding each one can take a pass over the rest of the file. */
const MOST_BROKEN_ROWS = 20;

export interface Header {
  /** Column names as keywords. */
  names: string[];
  delimiter: string;
  /** How many lines are above it. */
  line: number;
}

export interface Table {
  /** The file's name. */
  name: string;
  text: string;
  header: Header;
}

export interface Row {
  cells: string[];
  /** The trimmed cell under that keyword, or nothing if there is no such column. */
  get(column: string): string;
  /** It has a stray quote, or text beyond the last column. */
  isBroken: boolean;
}

/** Every way to read one of the first lines as several column names. A checklist has none. */
export function possibleHeaders(text: string): Header[] {
  const lines = text
    .slice(0, HEADER_REACH.characters)
    .split(/\r\n?|\n/, HEADER_REACH.lines);
  return takeWhile(lines, content => !CHECKLIST_LINE.test(content))
    .flatMap((content, line) =>
      DELIMITERS.map(delimiter => ({
        names: content.split(delimiter).map(keyword),
        delimiter,
        line,
      })),
    )
    .filter(({ names }) => names.length > 1);
}

/** The fence that closes a table copied from a chat is not text. */
const hasText = (cell: string): boolean => /[^\s`]/.test(cell);

export const rowOf = (cells: string[], { names }: Header): Row => ({
  cells,
  get: column => cells[names.indexOf(column)]?.trim() ?? '',
  isBroken: cells.slice(names.length).some(hasText),
});

/** NaN unless the cell is a number, as a person or a spreadsheet writes one. Empty is zero. */
export const numberIn = (cell: string): number =>
  Number(
    normalized(cell, 'NFKC')
      .replace(/^(?:−(.+)|(.+)-|\((.+)\))$/, '-$1$2$3')
      .replace(',', '.'),
  );

const lineEnd = (text: string, from: number): number =>
  text.indexOf('\n', from) + 1 || text.length;

/** Visits the rows below the header that hold something. Lines end in "\n". */
export function forEachRow(
  text: string,
  header: Header,
  visit: (row: Row) => void,
): void {
  const { delimiter, line } = header;
  let at = 0;
  for (let skipped = 0; skipped <= line; skipped++) {
    at = lineEnd(text, at);
  }
  for (let broken = 0; broken <= MOST_BROKEN_ROWS; broken++) {
    const start = at;
    let isStuck = false;
    Papa.parse<string[]>(text.slice(start).trimEnd(), {
      delimiter,
      newline: '\n',
      fastMode: false,
      step({ data, errors, meta }, parser) {
        if (errors.length > 0) {
          isStuck = true;
          parser.abort();
        } else {
          if (data.some(hasText)) {
            visit(rowOf(data, header));
          }
          at = start + meta.cursor;
        }
      },
    });
    if (!isStuck) {
      return;
    }
    // A stray quote would swallow the rows after it, so its line is read on its own.
    const end = lineEnd(text, at);
    const cells = text
      .slice(at, end)
      .trimEnd()
      .split(delimiter)
      .map(cell => cell.replace(/^"(.*)"$/, '$1'));
    visit({ ...rowOf(cells, header), isBroken: true });
    at = end;
  }
  throw new UserError(
    'Too many rows in this file have a quotation mark that is never closed. Export it again.',
  );
}
