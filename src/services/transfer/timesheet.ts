import { getLiveRecord } from '../../db/repositories/recordRepository';
import {
  timesheetRowsAfter,
  timesheetTotal,
  type TimesheetFilter,
  type TimesheetTotal,
} from '../../db/repositories/transferRepository';
import { fileName } from '../../domain/export/fileName';
import {
  timesheetHeader,
  timesheetLines,
  type DecimalMark,
  type TimesheetRow,
} from '../../domain/export/timesheet';
import type { SharedFile } from '../../ports/Files';
import type { Services } from '../createServices';
import { BATCH_RECORDS } from './batches';

export type { TimesheetFilter, TimesheetTotal };

const regionsMark = (): DecimalMark =>
  (0.5).toLocaleString().includes(',') ? ',' : '.';

export const totalOf = (
  { records }: Services,
  filter: TimesheetFilter,
): Promise<TimesheetTotal> => records.read(db => timesheetTotal(db, filter));

export const makeTimesheet = (
  { records, ports }: Services,
  filter: TimesheetFilter,
  mark: DecimalMark = regionsMark(),
): Promise<SharedFile> =>
  records.read(async db => {
    const parts = [timesheetHeader(mark)];
    let page: TimesheetRow[] = [];
    while (
      (page = await timesheetRowsAfter(db, filter, page.at(-1), BATCH_RECORDS))
        .length > 0
    ) {
      parts.push(timesheetLines(page, ports.clock, mark));
    }
    const { projectId, from, to } = filter;
    const project =
      projectId === null ? null : await getLiveRecord(db, 'project', projectId);
    return {
      name: `${fileName(project?.name ?? 'Furrow')} timesheet ${from} to ${to}.csv`,
      mimeType: 'text/csv',
      parts,
    };
  });
