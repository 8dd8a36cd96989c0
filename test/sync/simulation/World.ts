import { setImmediate } from 'node:timers/promises';
import { SyncStoreError } from '../../../src/ports/SyncStore';
import { UserError } from '../../../src/types/errors';
import { sendAllBut } from '../support/Connection';
import { startDevice } from '../support/devices';
import { MemoryZone } from '../support/MemoryZone';
import type { Dice } from './Dice';
import { check, Ledger } from './Ledger';
import { logWrites, TABLES } from './tables';

const DAY_MIN = 24 * 60;

/** Devices, their iCloud, and the ledger that watches them. */
export class World {
  readonly ledger = new Ledger();
  readonly devices = [];
  /** What happened, to print with a failure. */
  readonly story: string[] = [];
  /** Pushes that were given up on, and are still on their way. */
  readonly strays = [];
  /** Files that any device can open. */
  readonly backups = [];
  /** Runs while a call to the store is under way. */
  meanwhile = async _device => {};
  isStormy = false;
  zone: MemoryZone;
  /** Thrown during a call to the store, a fault would pass for a failure of that call. */
  private fault?: Error;
  private readonly keepFault = (fault: Error) => (this.fault ??= fault);

  constructor(
    readonly dice: Dice,
    private readonly Zone = MemoryZone,
  ) {
    this.replaceZone();
  }

  replaceZone() {
    this.zone = new this.Zone(`zone ${this.story.length}`);
    this.zone.limits = {
      ...this.zone.limits,
      pageRecords: this.dice.pick([3, 10, 200]),
      requestRecords: this.dice.pick([4, 400]),
    };
    this.devices.forEach(({ link }) => (link.zone = this.zone));
  }

  async addDevice(name: string) {
    const device = Object.assign(await startDevice(this.zone), { name });
    logWrites(device.sqlite);
    device.link.aroundPull = send => this.call(device, send);
    device.link.aroundPush = (records, send) =>
      this.call(device, () => this.deliver(records, send));
    this.watchEditor(device);
    this.devices.push(device);
    return device;
  }

  passMinutes = (minutes: number) =>
    this.devices.forEach(({ clock }) => clock.advance({ minutes }));

  passDays(days: number) {
    this.story.push(`${days} days pass`);
    this.passMinutes(days * DAY_MIN);
  }

  /** The app dies after that many more statements, in the middle of whatever it is doing. */
  killAfter(device, statements: number) {
    device.beforeStep = () => {
      if (statements-- === 0) {
        this.story.push(`${device.name} is killed`);
        device.isDead = true;
        device.kill();
      }
    };
  }

  async act(device, name: string, action) {
    const { dice, ledger, story, backups, passMinutes } = this;
    const line = story.push(`${device.name}: ${name}`) - 1;
    const some = (kind: string) => {
      const id = dice.pick(
        device.sqlite.selectValues(
          `select id from ${TABLES[kind]} where deletedAt is null`,
        ),
      );
      if (!id) {
        throw new UserError(`There is no ${kind}.`);
      }
      story[line] += ` ${kind} ${id}`;
      return id;
    };
    ledger.noteSyncWrites(device);
    try {
      await action({
        app: device.app,
        device,
        dice,
        ledger,
        backups,
        passMinutes,
        some,
        text: `text ${line}`,
      });
    } catch (error) {
      if (!device.isDead && !(error instanceof UserError)) {
        throw error;
      }
    }
    await setImmediate();
    ledger.noteUserWrites(device);
  }

  async sync(device) {
    const agrees = device.status().problem === 'storeChanged';
    this.story.push(`${device.name} ${agrees ? 'agrees to upload' : 'syncs'}`);
    device.isSyncing = true;
    await (agrees
      ? device.app.sync.agreeToUpload().catch(() => {})
      : device.sync());
    device.isSyncing = false;
    await setImmediate();
    this.story.push(
      `${device.name} ends its sync: ${device.status().problem ?? 'done'}`,
    );
    if (this.fault) {
      throw this.fault;
    }
    this.ledger.noteSyncWrites(device);
    check(
      device.isDead || device.status().problem !== 'storage',
      'A cycle crashed',
    );
  }

  async relaunchTheDead() {
    for (const device of this.devices.filter(({ isDead }) => isDead)) {
      Object.assign(device, { isDead: false, editor: null, typing: null });
      await device.relaunch();
      this.watchEditor(device);
      await this.act(device, 'launch', ({ app }) => app.timer.catchUp());
    }
  }

  /** As the note screen does. */
  private watchEditor(device) {
    device.app.records.onChange(
      ({ kinds }) => kinds.has('note') && device.editor?.refresh(),
    );
  }

  private mishap(probability: number, what: string) {
    return (
      this.isStormy && this.dice.chance(probability) && this.story.push(what)
    );
  }

  private async call(device, send) {
    // Lets the device finish storing the page before, so that each write has one cause.
    await setImmediate();
    if (!device.isSyncing || device.isDead) {
      throw new SyncStoreError('offline');
    }
    await this.meanwhile(device).catch(this.keepFault);
    const reply = await send();
    await this.meanwhile(device).catch(this.keepFault);
    if (this.mishap(0.05, 'a reply is lost')) {
      throw new SyncStoreError('offline', this.dice.pick([0, 0, 30_000]));
    }
    return reply;
  }

  private deliver(records, send) {
    if (this.mishap(0.04, 'a push goes astray')) {
      this.strays.push(() => send(records).catch(() => {}));
      throw new SyncStoreError('offline');
    }
    if (this.mishap(0.15, 'some records fail')) {
      const failing = records.filter(() => this.dice.chance(0.4));
      return sendAllBut(failing, records, send, {
        reason: this.dice.pick(['rejected', 'full', 'offline']),
      });
    }
    return send(records);
  }
}
