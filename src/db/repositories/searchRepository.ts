import { sql, type SQL } from 'drizzle-orm';
import type { SearchableKind, SearchResult } from '../../types/views';
import type { Db } from '../database';

/** Enough to narrow the candidates; more would only slow the index down. */
const MOST_TRIGRAMS = 12;

type Scope = 'title' | 'anywhere';

export interface SearchHit extends Omit<SearchResult, 'title' | 'snippet'> {
  title: string;
  body: string;
}

/** A condition on the search entry `e`. The words are folded already. */
export const hasAllWords = (words: string[], scope: Scope): SQL =>
  sql.join(
    words.map(word =>
      scope === 'title'
        ? sql`instr(e.title, ${word})`
        : sql`(instr(e.title, ${word}) or instr(e.body, ${word}))`,
    ),
    sql` and `,
  );

function quotedTrigrams(word: string): string[] {
  const characters = Array.from(word);
  return characters.slice(2).map(
    (_, at) =>
      `"${characters
        .slice(at, at + 3)
        .join('')
        .replaceAll('"', '""')}"`,
  );
}

/** The index finds candidates and `instr` decides. Words under three characters need a scan. */
function matchingEntries(words: string[], scope: Scope): SQL {
  const trigrams = words
    .flatMap(quotedTrigrams)
    .slice(0, MOST_TRIGRAMS)
    .join(' AND ');
  if (!trigrams) {
    return sql`select e.entry from search_entries e where ${hasAllWords(words, scope)} order by e.entry desc`;
  }
  return sql`
    select e.entry from search_index cross join search_entries e on e.entry = search_index.rowid
    where search_index match ${scope === 'title' ? `title : (${trigrams})` : trigrams} and ${hasAllWords(words, scope)}
    order by search_index.rowid desc`;
}

/** Projects, then matches in titles, then the rest; in each, the latest changed first. */
async function rankEntries(
  db: Db,
  words: string[],
  limit: number,
): Promise<number[]> {
  const tiers = [
    sql`select e.entry from search_entries e where e.kind = 'project' and ${hasAllWords(words, 'title')} order by e.entry desc`,
    matchingEntries(words, 'title'),
    matchingEntries(words, 'anywhere'),
  ].map(tier => sql`select * from (${tier} limit ${limit})`);
  const rows = await db.values<[number]>(
    sql`select distinct entry from (${sql.join(tiers, sql` union all `)}) limit ${limit}`,
  );
  return rows.flat();
}

type HitRow = [
  SearchableKind,
  string,
  string,
  string,
  string | null,
  string | null,
  string | null,
  number,
  number,
];

export async function findHits(
  db: Db,
  words: string[],
  limit: number,
): Promise<SearchHit[]> {
  const entries = await rankEntries(db, words, limit);
  // Where folding kept a note's length, offsets carry over and only the part near a match is read.
  const matchAt = sql`max(0, ${sql.join(
    words.map(word => sql`instr(e.body, ${word})`),
    sql`, `,
  )})`;
  const rows = await db.values<HitRow>(sql`
    select e.kind, e.id,
      coalesce(s.title, nullif(n.title, ''), substr(ltrim(n.body, char(9, 10, 13, 32)), 1, 120), r.title, t.title, p.name),
      coalesce(iif(length(n.body) = length(e.body), substr(n.body, max(1, ${matchAt} - 200), 500), n.body), r.value, iif(s.id is null, '', t.title)),
      p.id, p.name, iif(p.id is null, null, t.id), p.status is 'archived',
      coalesce(s.done, e.kind = 'todo' and t.done)
    from json_each(${JSON.stringify(entries)}) ranked
    cross join search_entries e on e.entry = ranked.value
    left join steps s on e.kind = 'step' and s.id = e.id
    left join notes n on e.kind = 'note' and n.id = e.id
    left join resources r on e.kind = 'resource' and r.id = e.id
    left join todos t on t.id = coalesce(s.todoId, n.todoId, e.id) and t.deletedAt is null
    left join projects p on p.id = coalesce(t.projectId, n.projectId, r.projectId, e.id) and p.deletedAt is null
    where p.id is not null or e.kind = 'note'
    order by ranked.key`);

  return rows.map(
    ([
      kind,
      id,
      title,
      body,
      projectId,
      projectName,
      todoId,
      archived,
      done,
    ]) => ({
      kind,
      id,
      title,
      body,
      projectId,
      projectName,
      todoId,
      archived: Boolean(archived),
      done: Boolean(done),
    }),
  );
}
