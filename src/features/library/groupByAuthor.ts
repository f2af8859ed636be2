import { getInitial } from '../../domain/search/sortKey';
import type { SongSummary } from '../../domain/song';

export interface AuthorItem {
  kind: 'author';
  key: string;
  author: string;
  songCount: number;
}

export type LibraryItem =
  AuthorItem | { kind: 'song'; key: string; song: SongSummary };

export interface LibraryGroups {
  items: LibraryItem[];
  headerIndexes: number[];
  /** The index in `items` of the first author with each initial. */
  indexByInitial: Map<string, number>;
}

/** Inserts a header before each author's songs. `songs` must be in library order. */
export function groupByAuthor(songs: readonly SongSummary[]): LibraryGroups {
  const items: LibraryItem[] = [];
  const headerIndexes: number[] = [];
  const indexByInitial = new Map<string, number>();
  let header: AuthorItem | undefined;
  for (const song of songs) {
    if (header?.key !== song.authorSortKey) {
      const { authorSortKey: key, author } = song;
      header = { kind: 'author', key, author, songCount: 0 };
      if (!indexByInitial.has(getInitial(key))) {
        indexByInitial.set(getInitial(key), items.length);
      }
      headerIndexes.push(items.length);
      items.push(header);
    }
    header.songCount += 1;
    items.push({ kind: 'song', key: song.id, song });
  }
  return { items, headerIndexes, indexByInitial };
}
