import { Lexer, type MarkedToken, type Token, type TokensList } from 'marked';
import { tooDeep } from './limits';

/** Each level of nesting reads its text again. This allows ordinary depth at any size. */
const readingBudget = (length: number): number => 10_000_000 + 8 * length;

const FRONT_MATTER = /^--- *\n(?=[\w-]+ ?:)[^]*?\n(?:---|\.\.\.) *(?:\n|$)/;
const FENCE = /^[ >]*(`{3,}|~{3,})(?!~)[^`\n]*\n[^]*?(?:^[ >]*\1|$(?![^]))/;
const OBSIDIAN_COMMENT = /^%%[^]*?%%/;
/** A checkbox after no space, no marker, or a marker that a word processor has replaced. */
const TYPED_CHECKBOX = /^([ \t>]*)(?:[–—•◦][ \t]?|[-*+]?)(?=\[[ xX]?\] )/;
/** Without an empty line after it, it would take the list below for HTML. */
const FOLD_TAG = /^<\/?(?:details|summary|div)\b.*/;
const IRREGULAR = new RegExp(
  [FENCE, OBSIDIAN_COMMENT, TYPED_CHECKBOX, FOLD_TAG]
    .map(part => part.source)
    .join('|'),
  'gm',
);

class BoundedLexer extends Lexer {
  budget = 0;

  override blockTokens(
    text: string,
    tokens?: Token[],
    isClipped?: boolean,
  ): TokensList {
    this.budget -= text.length;
    if (this.budget < 0) {
      throw tooDeep();
    }
    return super.blockTokens(text, tokens, isClipped) as TokensList;
  }
}

export interface MarkdownBlocks {
  /** Inline Markdown is left as typed. */
  blocks: MarkedToken[];
  /** Front matter and Obsidian's comments, which a Markdown lexer doesn't know. */
  asides: string[];
}

export function markdownBlocks(text: string): MarkdownBlocks {
  const asides: string[] = [];
  const setAside = (aside: string): string => {
    asides.push(aside);
    return '';
  };
  const regular = text
    .replace(FRONT_MATTER, setAside)
    .replace(IRREGULAR, (whole, fence?: string, indent?: string) => {
      if (fence) {
        return whole;
      }
      if (indent !== undefined) {
        return `${indent}- `;
      }
      return whole.startsWith('<') ? `${whole}\n` : setAside(whole);
    });
  // Without GitHub's extensions, so that every kind of checkbox stays in its item's text.
  const lexer = new BoundedLexer({ gfm: false });
  lexer.budget = readingBudget(text.length);
  return {
    blocks: lexer.blockTokens(regular) as Token[] as MarkedToken[],
    asides,
  };
}
