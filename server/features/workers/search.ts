// Name search as SQL conditions. `alias` is a literal table alias.
import sql, { raw, type Sql } from 'sql-template-tag';

/** A prefix match as a range, which keeps its index under row security. `column` has the C collation. */
export function matchesPrefix(column: Sql, prefix: Sql): Sql {
  // chr(1114111) is the highest code point.
  return sql`(${column} >= ${prefix} AND ${column} < ${prefix} || chr(1114111))`;
}

function matchesAllWords(searchText: Sql, query: string): Sql {
  return sql`${searchText} LIKE ALL ((SELECT build_search_patterns(${query}))::text[])`;
}

/** Each word of `query` starts a word of the row's `search_text`, ignoring case and accents. */
export function matchesSearchText(alias: string, query: string): Sql {
  return matchesAllWords(raw(`${alias}.search_text`), query);
}

function selectLongestWord(query: string): Sql {
  return sql`(SELECT get_longest_search_word(${query}))`;
}

/** Selects one row of `worker_name_words` for each worker whose name matches `query`: the first matching word. */
export function matchesNameWord(alias: string, query: string): Sql {
  const word = raw(`${alias}.word`);
  const searchText = raw(`coalesce(${alias}.search_text, build_search_text(${alias}.full_name) COLLATE "C")`);
  return sql`(${matchesPrefix(word, selectLongestWord(query))} AND ${matchesAllWords(searchText, query)}
    AND strpos(${searchText}, ' ' || ${word}) = strpos(${searchText}, ' ' || ${selectLongestWord(query)}))`;
}

/** Each word of `query` starts a word of this worker's name. */
export function matchesName(alias: string, query: string): Sql {
  return sql`(${raw(alias)}.tenant_id, ${raw(alias)}.id) IN (
    SELECT tenant_id, worker_id FROM worker_name_words name_word WHERE ${matchesNameWord('name_word', query)})`;
}
