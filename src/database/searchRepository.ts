import {
  createSnippet,
  highlightText,
  type TextSpan,
} from '../domain/search/highlight';
import { createIndexTokens, createQueryTerms } from '../domain/search/tokenize';
import { extractLyrics } from '../domain/sheet/extractLyrics';
import { parseSheet } from '../domain/sheet/parseSheet';
import type { ChordSheet } from '../domain/sheet/types';
import type { Song, SongSummary } from '../domain/song';
import type { Database, SqlStatement } from '../services/Database';
import {
  parseSummaryRow,
  SONG_TABLES,
  SUMMARY_COLUMNS,
  type SummaryRow,
} from './songRows';

export interface SearchResult {
  song: SongSummary;
  title: TextSpan[];
  author: TextSpan[];
  /** The best matching line of the lyrics or notes, otherwise the song's first line. */
  snippet: TextSpan[];
}

type ResultRow = SummaryRow & Pick<Song, 'body' | 'notes'> & { rowId: number };

export function createIndexStatement(
  song: Song,
  sheet: ChordSheet,
): SqlStatement {
  const texts = [song.title, song.author, extractLyrics(sheet), song.notes];
  return [
    `INSERT INTO song_search (docid, title, author, lyrics, notes)
      VALUES ((SELECT row_id FROM songs WHERE id = ?), ?, ?, ?, ?)`,
    [song.id, ...texts.map(text => createIndexTokens(text).join(' '))],
  ];
}

export function createUnindexStatement(songId: string): SqlStatement {
  return [
    'DELETE FROM song_search WHERE docid = (SELECT row_id FROM songs WHERE id = ?)',
    [songId],
  ];
}

function parseRowIds(list: string | null | undefined): number[] {
  return JSON.parse(`[${list ?? ''}]`);
}

/** Returns the row IDs of all matching songs: title matches first, then in library order. */
export async function findMatchingRowIds(
  database: Database,
  query: string,
): Promise<number[]> {
  const terms = createQueryTerms(query);
  if (terms.length === 0) {
    return [];
  }
  const matchExpression = terms.map(term => `${term}*`).join(' ');
  // Concatenated values cross the native bridge faster than thousands of rows.
  // The unary plus makes SQLite walk the sorted index instead of sorting the matches.
  const [row] = await database.queryRows<
    Record<'anyColumn' | 'title', string | null>
  >(
    `SELECT
      (SELECT group_concat(row_id) FROM (
        SELECT row_id FROM songs WHERE deleted_at IS NULL
          AND +row_id IN (SELECT docid FROM song_search WHERE song_search MATCH ?1)
        ORDER BY author_sort_key, title_sort_key
      )) AS anyColumn,
      (SELECT group_concat(docid) FROM song_search WHERE title MATCH ?1) AS title`,
    [matchExpression],
  );
  const rowIds = parseRowIds(row?.anyColumn);
  const titleRowIds = new Set(parseRowIds(row?.title));
  return [
    ...rowIds.filter(rowId => titleRowIds.has(rowId)),
    ...rowIds.filter(rowId => !titleRowIds.has(rowId)),
  ];
}

function createResult(
  { body, notes, ...summaryRow }: Omit<ResultRow, 'rowId'>,
  terms: readonly string[],
): SearchResult {
  const song = parseSummaryRow(summaryRow);
  const notesSnippet = createSnippet(notes, terms);
  const snippet =
    createSnippet(extractLyrics(parseSheet(body)), terms) ??
    (notesSnippet && [{ text: 'Notes: ', isMatch: false }, ...notesSnippet]);
  return {
    song,
    title: highlightText(song.title, terms),
    author: highlightText(song.author, terms),
    snippet: snippet ?? [{ text: song.firstLine, isMatch: false }],
  };
}

/** Loads one page of matches, in the order of `rowIds`. */
export async function getSearchResults(
  database: Database,
  query: string,
  rowIds: readonly number[],
): Promise<SearchResult[]> {
  const terms = createQueryTerms(query);
  const rows = await database.queryRows<ResultRow>(
    `SELECT row_id AS rowId, ${SUMMARY_COLUMNS}, body, notes FROM ${SONG_TABLES}
      WHERE row_id IN (${rowIds.map(() => '?').join(', ')}) AND deleted_at IS NULL`,
    [...rowIds],
  );
  return rows
    .sort((a, b) => rowIds.indexOf(a.rowId) - rowIds.indexOf(b.rowId))
    .map(({ rowId: _rowId, ...row }) => createResult(row, terms));
}
