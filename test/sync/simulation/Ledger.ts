import { isLive, keyOf, parentIdOf, takeWrites } from './tables';

export function check(holds: unknown, fault: string, evidence?: unknown) {
  if (!holds) {
    throw new Error(`${fault}: ${JSON.stringify(evidence)}`);
  }
}

const order = (a, b) =>
  a.updatedAt - b.updatedAt ||
  Number(a.writerId > b.writerId) - Number(a.writerId < b.writerId);

/** Remembers everything that any device ever committed, and what the user meant by it. */
export class Ledger {
  /** Every version of every record, by key. */
  private readonly versions = new Map();
  /** The last version that each device held of each record, purged or not. */
  private readonly held = new Map();
  /** For each text typed, the one that the editor was showing. */
  private readonly typedOver = new Map<string, string>();
  private readonly savedTexts = new Set<string>();
  /** Texts that the user replaced or deleted with the text before their eyes. */
  private readonly givenUp = new Set<string>(['']);
  private readonly nextRepeats = new Map<string, string>();
  readonly startedSessions = new Set<string>();
  /** A wipe can leave half of a deletion in iCloud, which makes its parent live there. */
  wasWiped = false;
  /** So can a backup: restoring one keeps a parent that it has as deleted. */
  private readonly keptByRestore = new Set<string>();

  typed(text: string, over: string) {
    this.typedOver.set(text, over);
  }

  hasSaved(text: string) {
    return this.savedTexts.has(text);
  }

  owedTexts() {
    return [...this.savedTexts].filter(text => !this.givenUp.has(text));
  }

  /** The last write to each record. */
  winners() {
    return [...this.versions.values()].map(list => list.sort(order).at(-1));
  }

  /** Takes in what the user's last action on this device wrote. */
  noteUserWrites(device) {
    const written = this.take(device, (row, before) => {
      if (row.type === 'note' && isLive(row)) {
        this.savedTexts.add(row.body);
        for (let text = row.body; this.typedOver.has(text);) {
          text = this.typedOver.get(text);
          this.givenUp.add(text);
        }
      } else if (row.type === 'note' && isLive(before)) {
        this.givenUp.add(before.body);
      }
    });
    for (const [key, text] of device.stored) {
      if (key.startsWith('setting:')) {
        this.remember({ type: 'setting', ...JSON.parse(text) });
      }
    }
    return written;
  }

  restored(device, { project, todo }) {
    for (const record of [...project, ...todo]) {
      if (!isLive(record) && isLive(this.parent(device, record.id).held)) {
        this.keptByRestore.add(record.id);
      }
    }
  }

  completed(todoId: string, nextId: string) {
    check(
      (this.nextRepeats.get(todoId) ?? nextId) === nextId,
      'A repeat has two next todos',
      todoId,
    );
    this.nextRepeats.set(todoId, nextId);
  }

  /** Takes in what sync wrote, which may make up a version only for a few reasons. */
  noteSyncWrites(device) {
    this.take(device, (row, before) => {
      if (this.resumesRepeat(device, row, before)) {
        return;
      }
      if (!before) {
        const source = this.versionsOf(`note ${row.conflictOf}`).find(
          ({ body, deletedAt }) => body === row.body && deletedAt === null,
        );
        check(
          row.conflictOf && (source || !isLive(row)),
          'Made up a record',
          row,
        );
      } else if (!isLive(before)) {
        check(
          isLive(row) && this.isRevived(device, before.deletedWith),
          'Returned from deletion',
          row,
        );
      } else if (!isLive(row)) {
        check(
          this.isDeleted(device, parentIdOf(row)),
          'Deleted for no reason',
          row,
        );
      } else {
        check(
          before.deletedProjectId && row.projectId === before.deletedProjectId,
          'Made up an edit',
          row,
        );
      }
    });
  }

  private take(device, onNewVersion) {
    const written = takeWrites(device.sqlite);
    for (const row of written) {
      const place = `${device.name} ${keyOf(row)}`;
      const before = this.held.get(place);
      const fault =
        isLive(row) && !isLive(before)
          ? 'Returned from deletion'
          : 'Went back in time';
      check(!before || order(row, before) >= 0, fault, row);
      if (this.remember(row)) {
        onNewVersion(row, before);
      }
      this.held.set(place, row);
    }
    return written;
  }

  private versionsOf(key: string) {
    return this.versions.get(key) ?? [];
  }

  /** Tells whether the version is new. */
  private remember(row) {
    const known = this.versionsOf(keyOf(row));
    const isNew = known.every(version => order(version, row) !== 0);
    if (isNew) {
      this.versions.set(keyOf(row), [...known, row]);
    }
    return isNew;
  }

  private parent(device, id: string) {
    const key = this.versions.has(`todo ${id}`)
      ? `todo ${id}`
      : `project ${id}`;
    return {
      held: this.held.get(`${device.name} ${key}`),
      deletions: this.versionsOf(key).filter(version => !isLive(version)),
    };
  }

  /** A next todo that one device took back is made again, with its contents, when another's tick stands. */
  private resumesRepeat(device, row, before) {
    const nextId =
      row.type === 'todo'
        ? before?.deletedWith === row.id && row.id
        : (row.todoId ?? before?.deletedWith);
    const [tickedId] =
      [...this.nextRepeats].find(([, id]) => id === nextId) ?? [];
    const ticked = this.held.get(`${device.name} todo ${tickedId}`);
    return (
      isLive(ticked) &&
      ticked.done &&
      this.versionsOf(`todo ${nextId}`).some(
        version => version.deletedWith === nextId,
      )
    );
  }

  private isRevived(device, id: string) {
    const { held, deletions } = this.parent(device, id);
    return (
      isLive(held) &&
      (this.wasWiped ||
        this.keptByRestore.has(id) ||
        deletions.some(deletion => order(held, deletion) > 0))
    );
  }

  private isDeleted(device, id: string) {
    const { held, deletions } = this.parent(device, id);
    return !isLive(held) && deletions.length > 0;
  }
}
