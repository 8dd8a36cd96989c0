import { failed, failure, ok } from './native';

const PAGE_SIZE = 3;

/** Stands in for the NativeFurrowCloud module, as CloudKit's documentation describes it. */
export class FakeCloudKit {
  status = 'available';
  userId = '_first';
  /** In order of change. Null until the zone is created. */
  zone: Map<string, { key: string; payload?: string; tag: string }> | null =
    null;
  mostPerRequest = 400;
  private changes = 0;

  account = jest.fn(async () =>
    ok({
      status: this.status,
      userId: this.status === 'available' ? this.userId : undefined,
    }),
  );

  createZone = jest.fn(async () => {
    this.zone ??= new Map();
    return ok();
  });

  subscribe = this.inZone(() => ok());

  fetchRecord = this.inZone(key =>
    this.zone.has(key) ? ok(this.zone.get(key)) : failed('unknownItem'),
  );

  fetchChanges = this.inZone(cursor => {
    const changed = [...this.zone.values()].filter(({ tag }) => +tag > +cursor);
    const records = changed.slice(0, PAGE_SIZE);
    return ok({
      records,
      cursor: records.at(-1)?.tag ?? cursor,
      more: changed.length > PAGE_SIZE,
    });
  });

  saveRecords = this.inZone(json => {
    const records = JSON.parse(json);
    return records.length > this.mostPerRequest
      ? failed('limitExceeded')
      : ok(records.map(record => this.save(record)).reverse());
  });

  private save({ key, payload, tag }) {
    const serverRecord = this.zone.get(key);
    if (tag !== (serverRecord?.tag ?? null)) {
      const code = serverRecord ? 'serverRecordChanged' : 'unknownItem';
      return { key, failure: failure(code, { serverRecord }) };
    }
    const saved = { key, payload, tag: String(++this.changes) };
    this.zone.delete(key);
    this.zone.set(key, saved);
    return { key, tag: saved.tag };
  }

  private inZone(call: (argument: string) => string) {
    return jest.fn(async argument =>
      this.zone ? call(argument) : failed('zoneNotFound'),
    );
  }
}
