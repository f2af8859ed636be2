import type { ChordSheet, Section, SheetBlock } from '../sheet/types';
import type { VideoStudy } from './videoStudy';

/** The share of common tokens above which a section counts as reworded. */
const MIN_TOKEN_SIMILARITY = 0.5;

const SCORE_WEIGHTS = {
  tokenSimilarity: 4,
  sameHeading: 1,
  /** Selects the first half of a section that was split. */
  sameFirstLine: 2,
  samePredecessor: 0.5,
  sameSuccessor: 0.4,
};

const TOKEN_SEPARATOR_PATTERN = /[\s.,;:!?"“”()–—-]+/;

interface Fingerprint {
  heading: string | null;
  firstLine: string;
  content: string;
  tokens: Set<string>;
}

/** Maps a section index in the previous sheet to one in the next sheet. */
type IndexMap = Map<number, number>;

/**
 * Moves each sync point to its section's index in `nextSheet`. The sync points
 * of a deleted section are removed, unless an identical section remains.
 */
export function remapSyncPoints(
  study: VideoStudy,
  previousSheet: ChordSheet,
  nextSheet: ChordSheet,
): VideoStudy {
  const previous = previousSheet.sections.map(createFingerprint);
  const next = nextSheet.sections.map(createFingerprint);
  const indexMap = matchUnchangedSections(previous, next);
  const syncedIndexes = new Set(
    study.syncPoints.map(point => point.sectionIndex),
  );
  matchSimilarSections(syncedIndexes, previous, next, indexMap);

  const syncPoints = study.syncPoints.flatMap(point => {
    const sectionIndex =
      indexMap.get(point.sectionIndex) ??
      next.findIndex(section =>
        isIdentical(previous[point.sectionIndex], section),
      );
    return sectionIndex < 0 ? [] : [{ ...point, sectionIndex }];
  });
  return { ...study, syncPoints };
}

/** Lyrics identify a line, so that correcting its chords does not change it. */
function getBlockText(block: SheetBlock): string {
  if (block.kind === 'tab') {
    return block.lines.join(' ');
  }
  const lyrics = block.segments.map(segment => segment.lyrics).join('');
  return lyrics.trim() === ''
    ? block.segments.map(segment => segment.chord?.symbol ?? '').join(' ')
    : lyrics;
}

function createFingerprint(section: Section): Fingerprint {
  const lines = section.blocks.map(block =>
    getBlockText(block)
      .toLowerCase()
      .split(TOKEN_SEPARATOR_PATTERN)
      .filter(token => token !== ''),
  );
  const tokens = lines.flat();
  return {
    heading: section.heading?.toLowerCase() ?? null,
    firstLine: lines[0]?.join(' ') ?? '',
    content: tokens.join(' '),
    tokens: new Set(tokens),
  };
}

function isIdentical(a?: Fingerprint, b?: Fingerprint): boolean {
  return !!a && !!b && a.heading === b.heading && a.content === b.content;
}

/** Returns the index of each content that occurs exactly once. */
function indexUniqueContent(sections: Fingerprint[]): Map<string, number> {
  const indexes = new Map<string, number>();
  const duplicates = new Set(['']);
  sections.forEach(({ content }, index) => {
    if (indexes.has(content)) {
      duplicates.add(content);
    }
    indexes.set(content, index);
  });
  duplicates.forEach(content => indexes.delete(content));
  return indexes;
}

/**
 * Matches sections with unique content, then extends each match over the
 * identical sections after and before it, which tells repeated choruses apart.
 */
function matchUnchangedSections(
  previous: Fingerprint[],
  next: Fingerprint[],
): IndexMap {
  // The positions before the first and after the last section always match.
  const indexMap: IndexMap = new Map([[-1, -1]]);
  const nextIndexes = indexUniqueContent(next);
  indexUniqueContent(previous).forEach((previousIndex, content) => {
    const nextIndex = nextIndexes.get(content);
    if (nextIndex !== undefined) {
      indexMap.set(previousIndex, nextIndex);
    }
  });
  indexMap.set(previous.length, next.length);

  const matchedIndexes = new Set(indexMap.values());
  for (const direction of [1, -1]) {
    // Map iteration also visits the entries that the loop adds.
    for (const [previousAnchor, nextAnchor] of indexMap) {
      const previousIndex = previousAnchor + direction;
      const nextIndex = nextAnchor + direction;
      if (
        !indexMap.has(previousIndex) &&
        !matchedIndexes.has(nextIndex) &&
        isIdentical(previous[previousIndex], next[nextIndex])
      ) {
        indexMap.set(previousIndex, nextIndex);
        matchedIndexes.add(nextIndex);
      }
    }
  }
  return indexMap;
}

/** Adds the remaining `syncedIndexes` to `indexMap`, highest score first. */
function matchSimilarSections(
  syncedIndexes: Set<number>,
  previous: Fingerprint[],
  next: Fingerprint[],
  indexMap: IndexMap,
): void {
  const matchedIndexes = new Set(indexMap.values());
  const candidates = [...syncedIndexes].flatMap(previousIndex => {
    const source = previous[previousIndex];
    if (!source || indexMap.has(previousIndex)) {
      return [];
    }
    return next.flatMap((target, nextIndex) => {
      if (matchedIndexes.has(nextIndex)) {
        return [];
      }
      const score = scoreMatch(source, target, {
        hasSamePredecessor: indexMap.get(previousIndex - 1) === nextIndex - 1,
        hasSameSuccessor: indexMap.get(previousIndex + 1) === nextIndex + 1,
        hasSameIndex:
          previous.length === next.length && previousIndex === nextIndex,
      });
      return score === null ? [] : [{ previousIndex, nextIndex, score }];
    });
  });

  candidates.sort(
    (a, b) => b.score - a.score || a.previousIndex - b.previousIndex,
  );
  for (const { previousIndex, nextIndex } of candidates) {
    if (!indexMap.has(previousIndex) && !matchedIndexes.has(nextIndex)) {
      indexMap.set(previousIndex, nextIndex);
      matchedIndexes.add(nextIndex);
    }
  }
}

interface RelativePosition {
  hasSamePredecessor: boolean;
  hasSameSuccessor: boolean;
  hasSameIndex: boolean;
}

/** Returns null if `target` cannot be an edited version of `source`. */
function scoreMatch(
  source: Fingerprint,
  target: Fingerprint,
  { hasSamePredecessor, hasSameSuccessor, hasSameIndex }: RelativePosition,
): number | null {
  const similarity = getDiceCoefficient(source.tokens, target.tokens);
  const hasSameHeading =
    source.heading !== null && source.heading === target.heading;
  const hasSameFirstLine =
    source.firstLine !== '' && source.firstLine === target.firstLine;
  const isPlausible =
    similarity >= MIN_TOKEN_SIMILARITY ||
    hasSameHeading ||
    hasSameFirstLine ||
    (hasSamePredecessor && hasSameSuccessor) ||
    (hasSameIndex && source.heading === target.heading);
  if (!isPlausible) {
    return null;
  }
  return (
    SCORE_WEIGHTS.tokenSimilarity * similarity +
    SCORE_WEIGHTS.sameHeading * Number(hasSameHeading) +
    SCORE_WEIGHTS.sameFirstLine * Number(hasSameFirstLine) +
    SCORE_WEIGHTS.samePredecessor * Number(hasSamePredecessor) +
    SCORE_WEIGHTS.sameSuccessor * Number(hasSameSuccessor)
  );
}

function getDiceCoefficient(a: Set<string>, b: Set<string>): number {
  const commonCount = [...a].filter(token => b.has(token)).length;
  return commonCount === 0 ? 0 : (2 * commonCount) / (a.size + b.size);
}
