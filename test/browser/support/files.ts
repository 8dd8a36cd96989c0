import { readFile } from 'node:fs/promises';
import type { App } from './App';

/** Taps the open sheet's button for choosing a file, and hands it this one. */
export async function chooseFile(
  app: App,
  name: string,
  content: string | Uint8Array,
) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap(/^Choose (a|another) file$/);
  await (
    await choosing
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Taps a button that shares a file, and returns that file. */
export async function sharedBy(app: App, button: string) {
  const downloading = app.page.waitForEvent('download');
  await app.finish(button);
  const download = await downloading;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
