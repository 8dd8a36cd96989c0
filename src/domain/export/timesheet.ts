import Papa from 'papaparse';
import type { TimeZone } from '../../ports/Clock';
import type { SessionItem } from '../../types/views';
import { endOffsetMin, timeOfDay } from '../sessionEntries';
import { ownerName } from '../statistics';

const COLUMNS = ['Day', 'Start', 'End', 'Minutes', 'Project', 'Todo', 'Note'];
/** Without it, Excel reads the file in the system's old encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse's own pattern misses text of several lines. */
const FORMULA = /^\s*[=+\-@＝＋－＠]/;

export type TimesheetRow = Omit<SessionItem, 'overlaps'>;

/** Where decimals are written with a comma, spreadsheets expect semicolons between cells. */
export type DecimalMark = '.' | ',';

const lines = (rows: string[][], mark: DecimalMark): string =>
  `${Papa.unparse(rows, {
    delimiter: mark === ',' ? ';' : ',',
    escapeFormulae: FORMULA,
    quotes: (cell: string) => /[,;\t]/.test(cell),
  })}\r\n`;

export const timesheetHeader = (mark: DecimalMark): string =>
  BYTE_ORDER_MARK + lines([COLUMNS], mark);

export const timesheetLines = (
  sessions: TimesheetRow[],
  zone: TimeZone,
  mark: DecimalMark,
): string =>
  lines(
    sessions.map(session => [
      session.day,
      ...(session.source === 'import'
        ? ['', '']
        : [
            timeOfDay(session.startedAt, session.utcOffsetMin),
            timeOfDay(session.endedAt, endOffsetMin(session, zone)),
          ]),
      // With hundredths, so that the column adds up to the statistics.
      String(Math.round((session.actualSec * 100) / 60) / 100).replace(
        '.',
        mark,
      ),
      ownerName(session),
      session.todoTitle ?? '',
      session.note,
    ]),
    mark,
  );
