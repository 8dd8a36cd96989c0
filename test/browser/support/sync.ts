import { App, type Start } from './App';

/** Another device in a second tab, on the same stand-in iCloud. */
export async function openBeside(app: App, start: Start) {
  return new App(await app.page.context().newPage()).open(start);
}

/** Waits, on Settings, until this device has pulled everything and has nothing left to send. */
export async function untilSynced(app: App) {
  await app.go('Settings');
  await app.text('Up to date').waitFor({ timeout: 80_000 });
}
