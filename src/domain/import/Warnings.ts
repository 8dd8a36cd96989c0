import { firstLine, splitText } from '../text';

const MOST_EXAMPLES = 3;
const EXAMPLE_LENGTH = 40;

export const SECTIONS_LEFT_OUT =
  'Sections are left out, though their tasks are kept';
export const SHIFTED_ROWS =
  'A stray comma or quotation mark has shifted these rows, so their other text is in the note';

function quote(text: string): string {
  const line = firstLine(text)
    .slice(0, EXAMPLE_LENGTH * 3)
    .replace(/\s+/g, ' ');
  const [start, ...rest] = splitText(line, EXAMPLE_LENGTH);
  return `“${start.trim()}${rest.length > 0 ? '…' : ''}”`;
}

/** What a file holds that could not be carried over as it was: one sentence for each cause. */
export class Warnings {
  private readonly cases = new Map<string, string[]>();

  /** `example` is the user's own text, by which they can find the place. */
  add(cause: string, example?: string): void {
    const examples = this.cases.get(cause) ?? [];
    if (example !== undefined) {
      examples.push(example);
    }
    this.cases.set(cause, examples);
  }

  /** Notes each feature, named in the plural, that this task uses and Furrow lacks. */
  lacks(title: string, uses: Record<string, unknown>): void {
    for (const [feature, isUsed] of Object.entries(uses)) {
      if (isUsed) {
        this.add(`Added without their ${feature}`, title);
      }
    }
  }

  list(): string[] {
    return [...this.cases].map(([cause, examples]) => {
      const shown = examples.slice(0, MOST_EXAMPLES).map(quote).join(', ');
      const more = examples.length - MOST_EXAMPLES;
      return `${cause}${shown && `: ${shown}`}${more > 0 ? ` and ${more.toLocaleString('en')} more` : ''}.`;
    });
  }
}
