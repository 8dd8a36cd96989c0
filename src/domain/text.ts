import { deburr } from 'es-toolkit/string';

const BEYOND_ASCII = /[^\0-~]/;

/** Unicode's stream-safe format allows thirty accents in a row. */
const ACCENT_PILE = /(\p{M}{30})(?=\p{M})/gu;

/** Normalising sorts each run of accents, in quadratic time, so a joiner breaks up longer ones. */
export const normalized = (
  text: string,
  form: 'NFC' | 'NFD' | 'NFKC',
): string =>
  BEYOND_ASCII.test(text)
    ? text.replace(ACCENT_PILE, '$1\u034f').normalize(form)
    : text;

/** The letters and accents that `deburr` changes in decomposed text. It is too slow to pass a whole long note. */
const DEBURRED_RUN = /[\u00c0-\u017f\u0300-\u036f\u20d0-\u20ff\ufe20-\ufe2f]+/g;

/**
 * Drops accents, case and the curl that iOS gives apostrophes. Upper case,
 * because lowering Σ depends on its place in the word.
 */
export const fold = (text: string): string =>
  BEYOND_ASCII.test(text)
    ? normalized(text, 'NFD')
        .replace(DEBURRED_RUN, deburr)
        .toUpperCase()
        .replaceAll('’', "'")
    : text.toUpperCase();

export const filledLines = (text: string): string[] =>
  text.split(/[\r\n]+/).filter(line => line.trim());

export const firstLine = (text: string): string =>
  /\S.*/.exec(text)?.[0].trimEnd() ?? '';

/**
 * Cuts text into pieces of at most `limit` characters that join back into it,
 * after white space where there is some near the limit.
 */
export function splitText(text: string, limit: number): [string, ...string[]] {
  if (text.length <= limit) {
    return [text];
  }
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    let piece = Array.from(text.slice(start, start + 2 * limit))
      .slice(0, limit)
      .join('');
    const wordEnd =
      Math.max(piece.lastIndexOf(' '), piece.lastIndexOf('\n')) + 1;
    if (start + piece.length < text.length && wordEnd > piece.length * 0.8) {
      piece = piece.slice(0, wordEnd);
    }
    pieces.push(piece);
    start += piece.length;
  }
  return pieces as [string, ...string[]];
}
