import type { NoteItem } from '../types/views';

const LIMIT = 280;

/** A flag, or a character with its accents, skin tone, tags and whatever is joined to it. */
const WHOLE_SYMBOL =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^])*/gu;

/** The start of a note for its widget, never cut inside an emoji or an accented letter. */
export function widgetNote({
  title,
  excerpt,
}: Pick<NoteItem, 'title' | 'excerpt'>): string {
  let text = '';
  let length = 0;
  for (const [symbol] of `${title}\n${excerpt}`.trim().matchAll(WHOLE_SYMBOL)) {
    length += Array.from(symbol).length;
    if (length > LIMIT) {
      break;
    }
    text += symbol;
  }
  return text;
}
