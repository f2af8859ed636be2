import { formatOffset } from '../chords/offset';
import { formatSongName } from '../formatSongName';
import { groupSegments } from '../sheet/groupSegments';
import type {
  ChordSheet,
  LyricLine,
  Section,
  Segment,
  SheetBlock,
} from '../sheet/types';
import type { Song } from '../song';
import { MAX_TAB_COLUMN_COUNT, PRINT_STYLES } from './printStyles';
import { wrapTablature } from './wrapTablature';

/** A section of lyrics up to this size moves to the next page as a whole. */
const MAX_UNBROKEN_LINE_COUNT = 8;

/** Escapes element content. No user text is written into an attribute. */
function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}

function renderSegment(
  { chord, annotation, lyrics }: Segment,
  hasLyricRow: boolean,
): string {
  const label = chord?.symbol ?? annotation;
  const lyricsHtml = hasLyricRow ? escapeHtml(lyrics) || '&nbsp;' : '';
  return label === null
    ? lyricsHtml
    : `<span class="syllable"><span class="${chord ? 'chord' : 'annotation'}">${escapeHtml(label)}</span>${lyricsHtml}</span>`;
}

function renderLyricLine(line: LyricLine): string {
  if (!line.segments.some(({ chord, annotation }) => chord ?? annotation)) {
    const text = line.segments.map(segment => segment.lyrics).join('');
    return `<p class="line">${escapeHtml(text)}</p>`;
  }
  const groups = groupSegments(line);
  const hasLyricRow = groups.flat().some(({ lyrics }) => lyrics.trim() !== '');
  const words = groups.map(
    group =>
      `<span class="word">${group.map(segment => renderSegment(segment, hasLyricRow)).join('')}</span>`,
  );
  return `<p class="line${hasLyricRow ? '' : ' instrumental'}">${words.join('')}</p>`;
}

/** Returns the elements between which a page may break. */
function renderBlock(block: SheetBlock): string[] {
  return block.kind === 'line'
    ? [renderLyricLine(block)]
    : wrapTablature(block.lines, MAX_TAB_COLUMN_COUNT).map(
        system => `<pre>${escapeHtml(system.join('\n'))}</pre>`,
      );
}

function renderSection({ heading, blocks }: Section): string {
  const elements = blocks.flatMap(renderBlock);
  const isShort =
    blocks.length <= MAX_UNBROKEN_LINE_COUNT &&
    blocks.every(block => block.kind === 'line');
  // WebKit ignores `break-after: avoid`, so the heading shares a box with what follows it.
  const unbrokenCount = isShort ? elements.length : 1;
  return [
    '<section><div class="unbroken">',
    heading === null ? '' : `<h2>${escapeHtml(heading)}</h2>`,
    ...elements.slice(0, unbrokenCount),
    '</div>',
    ...elements.slice(unbrokenCount),
    '</section>',
  ].join('');
}

/** A page for A4 or Letter. `sheet` is the song's body at its current offset. */
export function createPrintHtml(
  song: Pick<Song, 'title' | 'author' | 'notes' | 'transpose'>,
  sheet: ChordSheet,
): string {
  const offset =
    song.transpose === 0
      ? ''
      : `<span class="offset">Transposed ${formatOffset(song.transpose)}</span>`;
  const notes =
    song.notes === '' ? '' : `<p class="notes">${escapeHtml(song.notes)}</p>`;
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeHtml(formatSongName(song))}</title>
<style>${PRINT_STYLES}</style>
</head>
<body>
<header><h1>${escapeHtml(song.title)}</h1><p class="author">${offset}${escapeHtml(song.author)}</p></header>
${notes}
${sheet.sections.map(renderSection).join('\n')}
</body>
</html>`;
}
