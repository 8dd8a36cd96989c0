import { DEFAULT_PROJECT_LOOK } from '../../src/constants/projectLooks';
import type { RecordKind } from '../../src/db/recordKinds';
import { findRecords } from '../../src/db/repositories/recordRepository';
import type { Ports } from '../../src/ports/Ports';
import {
  createServices,
  type Services,
} from '../../src/services/createServices';
import { RecordingNotifier } from './RecordingNotifier';
import { createSqlite, driverFor } from './sqlite';
import { TestClock } from './TestClock';

/** The real services on real SQLite, with storage that survives a relaunch. */
export class TestDevice {
  app: Services;
  readonly stored = new Map<string, string>();
  readonly notifier = new RecordingNotifier();
  /** Sees each SQL statement and each "set <key>" before it runs. Throw to make it fail. */
  beforeStep: (step: string) => void = () => {};
  private launches = 0;

  private constructor(
    readonly sqlite,
    readonly clock: TestClock,
    private readonly ports: Partial<Ports>,
  ) {}

  static async start({
    time,
    zone,
    ports = {},
    sqlite,
  }: {
    time?: string;
    zone?: string;
    ports?: Partial<Ports>;
    sqlite?: unknown;
  } = {}) {
    const device = new TestDevice(
      sqlite ?? (await createSqlite()),
      new TestClock(time, zone),
      ports,
    );
    await device.relaunch();
    return device;
  }

  /** Nothing that the running app does reaches storage any more. */
  kill() {
    this.launches += 1;
    // The savepoint makes sure that there is a transaction to roll back.
    this.sqlite.exec('savepoint kill; rollback');
  }

  async relaunch() {
    this.kill();
    const launch = this.launches;
    const step = (what: string) => {
      if (launch === this.launches) {
        this.beforeStep(what);
      }
      if (launch !== this.launches) {
        throw new Error('The app was killed.');
      }
    };
    this.app = await createServices({
      openDatabase: async () => driverFor(this.sqlite, step),
      storage: {
        getItem: async key => this.stored.get(key) ?? null,
        setItem: async (key, value) => {
          step(`set ${key}`);
          this.stored.set(key, value);
        },
      },
      clock: this.clock,
      notifier: this.notifier,
      ...this.ports,
    } as Ports);
    return this.app;
  }

  /** Every stored record of a kind, deleted ones too. */
  all<K extends RecordKind>(kind: K) {
    return this.app.records.read(db => findRecords(db, kind));
  }

  async live<K extends RecordKind>(kind: K) {
    return (await this.all(kind)).filter(record => record.deletedAt === null);
  }

  async addProject(name = 'Launch', titles: string[] = []) {
    const projectId = await this.app.projects.create({
      name,
      ...DEFAULT_PROJECT_LOOK,
    });
    const todoIds = await this.app.todos.add(
      projectId,
      titles.map(title => ({ title })),
    );
    return { projectId, todoIds };
  }
}
