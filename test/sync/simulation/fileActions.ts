import { makeBackup } from '../../../src/services/transfer/backup';
import { importRecords } from '../../../src/services/transfer/importing';
import { restoreBackup } from '../../../src/services/transfer/restore';
import { undoImport } from '../../../src/services/transfer/undoImport';
import { open } from '../../transfer/device';
import { SUPER_TASKS, superJson } from '../../transfer/fixtures';

/** The same export, so its ids are the same on every device. Its note has sometimes changed. */
async function importFile({ app, device, dice, text }) {
  const [first, ...rest] = SUPER_TASKS;
  const tasks = [dice.chance(0.5) ? first : { ...first, notes: text }, ...rest];
  const { imported } = await open(device, superJson(tasks), 'export.json');
  device.lastImport = await importRecords(app, imported);
}

async function backUp({ app, backups }) {
  backups.push((await makeBackup(app)).parts.join(''));
}

async function restoreFile({ app, device, dice, ledger, backups }) {
  if (backups.length > 0) {
    const { backup } = await open(device, dice.pick(backups), 'backup.json');
    ledger.restored(device, backup.records);
    await restoreBackup(app, backup);
  }
}

export const FILE_ACTIONS = {
  importFile: [4, importFile],
  undoImport: [
    3,
    ({ app, device }) => undoImport(app, device.lastImport ?? []),
  ],
  backUp: [4, backUp],
  restoreFile: [4, restoreFile],
};
