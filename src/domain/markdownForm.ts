// What the Markdown writer and reader agree on.

/** Marks a shared project, whose notes and resources have a heading each. */
export const SIGNATURE = '<!-- Furrow project, version 1 -->';
export const SECTIONS = { notes: 'Notes', resources: 'Resources' } as const;
/** The language of a code fence around text that Markdown would otherwise act on. */
export const VERBATIM = 'note';

/** As the Obsidian Tasks plugin writes them. A backslash before one makes it plain text. */
export const MARKS = { due: '📅', done: '✅', repeat: '🔁' } as const;
export const ANY_MARK = Object.values(MARKS).join('|');

export const withoutBlankEdges = (text: string): string =>
  text.replace(/^\s*\n/, '').trimEnd();
