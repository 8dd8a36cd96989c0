import type { RecordStore } from '../../db/recordStore';
import { getLiveRecord } from '../../db/repositories/recordRepository';
import { getVersions } from '../../db/repositories/versionRepository';
import type { Writer } from '../../db/Writer';
import { Watched } from '../../domain/emitter';
import { newId } from '../../domain/ids';
import { createQueue } from '../../domain/queue';
import { INITIAL_TIMER, transition } from '../../domain/timer';
import type { Ports } from '../../ports/Ports';
import type { Draft, FocusSession } from '../../types/records';
import type { Subscribe } from '../../types/subscription';
import {
  timerStateSchema,
  type FocusTarget,
  type TimerAction,
  type TimerState,
} from '../../types/timer';
import type { SettingsService } from '../SettingsService';
import { readStored, writeStored } from '../storedValue';
import { PhaseAlerts } from './PhaseAlerts';
import { secondTicks } from './secondTicks';

const STORAGE_KEY = 'timer';

async function saveOnce(
  writer: Writer,
  session: Draft<FocusSession>,
): Promise<void> {
  const { id, projectId } = session;
  if ((await getVersions(writer.db, 'session', [id])).has(id)) {
    return;
  }
  const lostProject =
    projectId !== null &&
    !(await getLiveRecord(writer.db, 'project', projectId));
  await writer.save('session', [
    lostProject
      ? { ...session, projectId: null, deletedProjectId: projectId }
      : session,
  ]);
}

export class TimerService {
  readonly state = new Watched<TimerState>(INITIAL_TIMER);
  readonly alerts: PhaseAlerts;
  readonly onSecond: Subscribe;
  private readonly enqueue = createQueue();
  private stored: TimerState = INITIAL_TIMER;

  constructor(
    private readonly records: RecordStore,
    private readonly settings: SettingsService,
    private readonly ports: Pick<Ports, 'storage' | 'clock' | 'notifier'>,
  ) {
    this.alerts = new PhaseAlerts(ports.notifier);
    this.onSecond = secondTicks(this.state, ports.clock, () =>
      // The clock watch tries again, and says so if that fails too.
      this.send({ type: 'settle' }).catch(() => undefined),
    );
  }

  async load(): Promise<void> {
    this.stored =
      (await readStored(this.ports.storage, STORAGE_KEY, timerStateSchema)) ??
      INITIAL_TIMER;
    this.state.set(this.stored);
  }

  /** The state changes at once. If storing it fails, the next action tries again. */
  send(action: TimerAction): Promise<void> {
    const { clock } = this.ports;
    const now = clock.now();
    const before = this.state.get();
    const after = transition(before, action, {
      now,
      utcOffsetMin: clock.utcOffsetMin(now),
      settings: this.settings.state.get(),
      sessionId: newId(),
    });
    if (after !== before) {
      this.state.set(after);
      this.alerts.follow(before, after, now);
    }
    return this.enqueue(() => this.persist());
  }

  /** For launch, foreground and a changed clock. */
  async catchUp(): Promise<void> {
    const settled = this.send({ type: 'settle' });
    this.alerts.renew(this.state.get());
    await settled;
  }

  /** Between sessions, lets go of a project or todo that can no longer be worked on. */
  async dropStaleTarget(): Promise<void> {
    const state = this.state.get();
    const { projectId, todoId } = state;
    if (state.status !== 'idle' || projectId === null) {
      return;
    }
    const target = await this.records.read(async (db): Promise<FocusTarget> => {
      if (
        (await getLiveRecord(db, 'project', projectId))?.status !== 'active'
      ) {
        return { projectId: null, todoId: null };
      }
      const todo =
        todoId === null ? null : await getLiveRecord(db, 'todo', todoId);
      return {
        projectId,
        todoId: todo?.projectId === projectId && !todo.done ? todoId : null,
      };
    });
    if (
      this.state.get() === state &&
      (target.projectId !== projectId || target.todoId !== todoId)
    ) {
      await this.send({ type: 'choose', target });
    }
  }

  private async persist(): Promise<void> {
    try {
      await this.storeState();
    } finally {
      // The minutes matter most, so they are saved even if the state was not.
      await this.saveEndedSessions();
    }
    await this.storeState();
  }

  private async storeState(): Promise<void> {
    const state = this.state.get();
    if (state !== this.stored) {
      await writeStored(this.ports.storage, STORAGE_KEY, state);
      this.stored = state;
    }
  }

  private async saveEndedSessions(): Promise<void> {
    for (const session of this.state.get().unsaved) {
      await this.records.write(writer => saveOnce(writer, session));
      const state = this.state.get();
      this.state.set({
        ...state,
        unsaved: state.unsaved.filter(waiting => waiting.id !== session.id),
      });
    }
  }
}
