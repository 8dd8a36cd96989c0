import { sql, type SQL } from 'drizzle-orm';
import { maxBy } from 'es-toolkit/array';
import type { SearchableKind, SearchResult } from '../../types/views';
import type { Db } from '../database';
import { RECORD_KINDS, recordKinds } from '../recordKinds';

/** Enough to narrow the candidates; more would only slow the index down. */
const MAX_TRIGRAMS = 12;

/** A short word with more trigram occurrences than this is frequent enough for a scan to fill a page early. */
const MAX_OCCURRENCES = 2000;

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

/** A condition on the search entry `e`, which can outlast its record's deletion. */
const hasLiveRecord: SQL = sql`case e.kind ${sql.join(
  RECORD_KINDS.filter(kind => recordKinds[kind].searchText).map(
    kind =>
      sql`when ${kind} then exists (select 1 from ${recordKinds[kind].table} r where r.id = e.id and r.deletedAt is null)`,
  ),
  sql` `,
)} end`;

/** The entries that contain a trigram starting with `prefix`, as a JSON array, or null if there are too many. */
async function findEntriesByPrefix(
  db: Db,
  prefix: string,
): Promise<string | null> {
  const upperBound = `${prefix}\u{10ffff}\u{10ffff}`;
  const [entriesJson, occurrenceCount] = await db.get<[string, number]>(sql`
    select json_group_array(distinct doc), count(*) from (
      select doc from search_trigrams where term >= ${prefix} and term <= ${upperBound} limit ${MAX_OCCURRENCES})`);
  return occurrenceCount < MAX_OCCURRENCES ? entriesJson : null;
}

/** Builds the query for the entries in `scope` that meet `condition`, latest first. */
type EntryQueryBuilder = (scope: Scope, condition: SQL) => SQL;

/** Chooses how to find the candidates for `words`: by trigram, by trigram prefix, or by a scan. */
async function planEntryQuery(
  db: Db,
  words: string[],
): Promise<EntryQueryBuilder> {
  const trigrams = words
    .flatMap(quotedTrigrams)
    .slice(0, MAX_TRIGRAMS)
    .join(' AND ');
  if (trigrams) {
    return (scope, condition) => sql`
      select e.entry from search_index cross join search_entries e on e.entry = search_index.rowid
      where search_index match ${scope === 'title' ? `title : (${trigrams})` : trigrams} and ${condition}
      order by search_index.rowid desc`;
  }
  const longestWord = maxBy(words, word => word.length) ?? '';
  const entriesJson = await findEntriesByPrefix(db, longestWord);
  const isCandidate =
    entriesJson === null
      ? sql`true`
      : sql`e.entry in (select value from json_each(${entriesJson}))`;
  return (_scope, condition) =>
    sql`select e.entry from search_entries e where ${isCandidate} and ${condition} order by e.entry desc`;
}

/** Projects, then matches in titles, then the rest; in each, the latest changed first. */
async function rankEntries(
  db: Db,
  words: string[],
  limit: number,
): Promise<number[]> {
  const buildEntryQuery = await planEntryQuery(db, words);
  const buildCondition = (scope: Scope): SQL =>
    sql`${hasAllWords(words, scope)} and ${hasLiveRecord}`;
  const tiers = [
    sql`select e.entry from search_entries e where e.kind = 'project' and ${buildCondition('title')} order by e.entry desc`,
    buildEntryQuery('title', buildCondition('title')),
    buildEntryQuery('anywhere', buildCondition('anywhere')),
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
