import type { RecordStore } from '../../db/recordStore';
import { listSessions } from '../../db/repositories/sessionRepository';
import { corrected, entryOf, sessionFrom } from '../../domain/sessionEntries';
import type { Clock } from '../../ports/Clock';
import { UserError } from '../../types/errors';
import type { Instant } from '../../types/fields';
import type { Draft, FocusSession } from '../../types/records';
import type { SessionEntry } from '../../types/sessionEntry';
import type { Page, SessionItem } from '../../types/views';

function refuseFuture(
  { source, startedAt, endedAt }: Draft<FocusSession>,
  now: Instant,
): void {
  // An imported session has no true end.
  if ((source === 'import' ? startedAt : endedAt) > now) {
    throw new UserError('That time hasn’t come yet. Choose an earlier start.');
  }
}

export class SessionService {
  constructor(
    private readonly records: RecordStore,
    private readonly clock: Clock,
  ) {}

  list(projectId: string | null, limit: number): Promise<Page<SessionItem>> {
    return this.records.read(db => listSessions(db, projectId, limit));
  }

  /** Adds time that the timer missed, and returns the session's id. */
  add(entry: SessionEntry): Promise<string> {
    return this.records.write(async writer => {
      const session = sessionFrom(entry, this.clock);
      refuseFuture(session, writer.now);
      await writer.save('session', [session]);
      return session.id;
    });
  }

  correct(id: string, changes: Partial<SessionEntry>): Promise<void> {
    return this.records.write(async writer => {
      const before = await writer.require('session', id);
      const after = corrected(
        before,
        { ...entryOf(before), ...changes },
        this.clock,
      );
      if (after.endedAt > before.endedAt) {
        refuseFuture(after, writer.now);
      }
      await writer.save('session', [after]);
    });
  }

  setNote(id: string, note: string): Promise<void> {
    return this.records.write(writer => writer.update('session', id, { note }));
  }
}
