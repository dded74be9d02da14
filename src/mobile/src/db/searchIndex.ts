import type { RecordKind, RecordOfKind } from '@tadween/domain/records/kinds.ts'
import { tokenizeText } from '@tadween/domain/text/normalize.ts'
import { ne, sql, type SQL } from 'drizzle-orm'
import type { Scope } from './database.ts'
import { recordings, searchDocuments } from './schema.ts'

// The index is an FTS5 trigram index, which finds a word behind Arabic's attached prefixes. Each
// distinct word is stored once, after two spaces, so that a term of one or two letters padded with
// spaces is still a trigram and matches the start of a word.
const TRIGRAM_LENGTH = 3
const WORD_PREFIX = '  '
const MAX_QUERY_TERMS = 16

function toIndexedWords(text: string): string {
  const distinctText = [...new Set(text.split(/\s+/))].join(' ')
  return WORD_PREFIX + [...new Set(tokenizeText(distinctText))].join(WORD_PREFIX)
}

/** Each term matches as a substring of `toIndexedWords(text)`. */
function toSearchTerms(query: string): string[] {
  return tokenizeText(query)
    .slice(0, MAX_QUERY_TERMS)
    .map((term) => term.padStart(TRIGRAM_LENGTH))
}

async function writeWords(
  scope: Scope,
  recordingId: string,
  column: 'titleWords' | 'transcriptWords',
  text: string
): Promise<void> {
  const words = toIndexedWords(text)
  await scope.orm
    .insert(searchDocuments)
    .values({ recordingId, [column]: words })
    .onConflictDoUpdate({
      target: searchDocuments.recordingId,
      set: { [column]: words },
      setWhere: ne(searchDocuments[column], words),
    })
}

/** Indexes a recording's title or a transcript's text. Other records are not searchable. */
export async function indexRecord(scope: Scope, record: RecordOfKind<RecordKind>): Promise<void> {
  if ('isTitleEdited' in record) await writeWords(scope, record.id, 'titleWords', record.title)
  if ('segments' in record) {
    await writeWords(
      scope,
      record.id,
      'transcriptWords',
      record.segments.map((segment) => segment.text).join(' ')
    )
  }
}

/** A condition on `recordings`: every word of `query` is in the title or the transcript. */
export function matchSearchQuery(query: string): SQL | undefined {
  const terms = toSearchTerms(query)
  if (terms.length === 0) return undefined
  // Terms hold only letters, digits, apostrophes and spaces, so quoting makes each one a literal.
  const expression = terms.map((term) => `"${term}"`).join(' ')
  return sql`${recordings.id} in (
    select recording_id from ${searchDocuments} indexed by search_documents_recordingId_unique
    where +id in (select rowid from search_index where search_index match ${expression}))`
}

/** Applies the index's matching rule to text in memory. */
export function createSearchMatcher(
  query: string,
  quantifier: 'every' | 'some' = 'every'
): (text: string) => boolean {
  const terms = toSearchTerms(query)
  return (text) => {
    const words = toIndexedWords(text)
    return terms[quantifier]((term) => words.includes(term))
  }
}
