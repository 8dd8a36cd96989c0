import { readPage } from '../db/paging';
import type { RecordStore } from '../db/recordStore';
import { findHits, type SearchHit } from '../db/repositories/searchRepository';
import { markMatches, searchWords, snippetOf } from '../domain/search';
import { firstLine } from '../domain/text';
import type { SearchResult, SearchResults } from '../types/views';

function toResult(
  { title, body, ...hit }: SearchHit,
  words: string[],
): SearchResult {
  const heading = firstLine(title);
  return {
    ...hit,
    title: markMatches(heading, words),
    snippet: body.trim() === heading ? [] : snippetOf(body, words),
  };
}

export class SearchService {
  constructor(private readonly records: RecordStore) {}

  /** Loads the index's structure and root pages into SQLite's cache, which the first query would otherwise wait for. */
  async warmCache(): Promise<void> {
    // A read error surfaces in the query that follows.
    await this.find('the', 1).catch(() => undefined);
  }

  async find(query: string, limit: number): Promise<SearchResults> {
    const words = searchWords(query);
    const hadWords = words.length > 0;
    const page = await readPage(limit, async size => {
      const hits = hadWords
        ? await this.records.read(db => findHits(db, words, size))
        : [];
      return hits.map(hit => toResult(hit, words));
    });
    return { ...page, hadWords };
  }
}
