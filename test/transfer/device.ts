import { RECORD_KINDS } from '../../src/db/recordKinds';
import { openFile } from '../../src/services/transfer/openFile';
import type { TestDevice } from '../support/TestDevice';
import { bytesOf } from './fixtures';

export const open = (device: TestDevice, content, name = 'Garden.csv') =>
  openFile(
    { name, size: content.length, read: async () => bytesOf(content) },
    device.clock,
  );

/** Every stored row, by kind and in a fixed order. */
export async function everything(device: TestDevice) {
  const rows = {};
  for (const kind of RECORD_KINDS) {
    rows[kind] = (await device.all(kind)).sort((a, b) =>
      a.id.localeCompare(b.id),
    );
  }
  return rows;
}

export const liveTitles = async (device: TestDevice, kind = 'todo') =>
  (await device.live(kind))
    .map(record => record.name ?? record.body ?? record.title)
    .sort();

/** Makes every write to this table fail. */
export function failAt(device: TestDevice, table: string) {
  device.beforeStep = step => {
    if (step.includes(`into "${table}"`)) {
      throw new Error('The disk is full.');
    }
  };
}
