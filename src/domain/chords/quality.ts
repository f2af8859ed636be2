const QUALITY_ALIASES: readonly (readonly [RegExp, string])[] = [
  [/^\((.*)\)$/, '$1'],
  [/^(?:[mM]in|mi|-)/, 'm'],
  [/^(?:maj|Maj|MAJ|M)$/, ''],
  [/^(?:(?:[mM]aj?|MAJ|M)7|[Δ∆△]7?|7M)$/, 'maj7'],
  [/^(?:[sS]us4?|4)$/, 'sus4'],
  [/^(?:[°º]|Dim|o)/, 'dim'],
];

/** Maps the spellings of one quality to one name: `min7` and `-7` to `m7`. */
export function normalizeQuality(suffix: string): string {
  return QUALITY_ALIASES.reduce(
    (quality, [alias, name]) => quality.replace(alias, name),
    suffix,
  );
}

/** `open` is a suspended or power chord, which has no third. */
export type Triad = 'major' | 'minor' | 'diminished' | 'open';

export function getTriad(suffix: string): Triad {
  if (/^(?:[dD]im|[°ºoøØ]|(?:mi?n?|-)7\(?[b-]5)/.test(suffix)) {
    return 'diminished';
  }
  if (/^(?:m(?!a[j\d])|Min|-)/.test(suffix)) {
    return 'minor';
  }
  return /[sS]us|^[45]$/.test(suffix) ? 'open' : 'major';
}
