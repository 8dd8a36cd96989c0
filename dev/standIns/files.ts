import type { Files } from '../../src/ports/Files';

/** Upload and download stand in for the document picker and the share sheet. */
export const files: Files = {
  pick: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
      });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                size: file.size,
                read: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    }),

  async share({ name, mimeType, parts }) {
    // Part by part, as the phone writes them, so that no one task is long.
    const encoded: ArrayBuffer[] = [];
    for (const part of parts) {
      encoded.push(await new Blob([part]).arrayBuffer());
    }
    const href = URL.createObjectURL(
      new File(encoded, name, { type: mimeType }),
    );
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
    URL.revokeObjectURL(href);
    return 'shared';
  },
};
