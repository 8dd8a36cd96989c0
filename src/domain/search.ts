import type { TextRun } from '../types/views';
import { fold } from './text';

const MOST_WORDS = 16;
const SNIPPET_LEAD = 30;
const SNIPPET_LENGTH = 140;

export const searchWords = (query: string): string[] =>
  [...new Set(fold(query).split(/[\s\0]+/))]
    .filter(Boolean)
    .slice(0, MOST_WORDS);

/** Splits text into runs, marking those that match a folded word. */
export function markMatches(text: string, words: string[]): TextRun[] {
  const characters = Array.from(text);
  const folded = characters.map(fold);
  const haystack = folded.join('');
  const isMatch = new Uint8Array(haystack.length);
  for (const word of words) {
    for (
      let at = haystack.indexOf(word);
      at >= 0;
      at = haystack.indexOf(word, at + 1)
    ) {
      isMatch.fill(1, at, at + word.length);
    }
  }

  const runs: TextRun[] = [];
  let offset = 0;
  characters.forEach((character, index) => {
    const last = runs.at(-1);
    const length = folded[index]?.length ?? 0;
    const marked = isMatch[offset] === 1;
    // An accent folds to nothing, and stays with its letter.
    if (last && (length === 0 || last.marked === marked)) {
      last.text += character;
    } else {
      runs.push({ text: character, marked });
    }
    offset += length;
  });
  return runs;
}

/** Where in `text` its folded form reaches `foldedOffset`. Folding can change lengths. */
function unfoldOffset(text: string, foldedOffset: number): number {
  let offset = 0;
  let remaining = foldedOffset;
  while (remaining > 0) {
    // No character folds to more than four, so a stride never overshoots.
    const stride = Math.ceil(remaining / 4);
    remaining -= fold(text.slice(offset, offset + stride)).length;
    offset += stride;
  }
  return offset;
}

/** A line of `text` around its first match, or its start if there is none. */
export function snippetOf(text: string, words: string[]): TextRun[] {
  const folded = fold(text);
  const matches = words.map(word => folded.indexOf(word)).filter(at => at >= 0);
  const at = matches.length > 0 ? unfoldOffset(text, Math.min(...matches)) : 0;
  const start = Math.max(0, at - SNIPPET_LEAD);
  const lead = text.slice(start, at);
  const line =
    (start > 0 ? `…${lead.replace(/^(\S*\s|[\udc00-\udfff])/, '')}` : lead) +
    text.slice(at, at + SNIPPET_LENGTH);
  return markMatches(
    line
      .replace(/[\ud800-\udbff]$/, '')
      .replace(/\s+/g, ' ')
      .trim() + (at + SNIPPET_LENGTH < text.length ? '…' : ''),
    words,
  );
}
