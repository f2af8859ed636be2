import type { SongSeed } from '../seedArchive';
import { FOLK_SONGS } from './folkSongs';
import { HOUSE_OF_THE_RISING_SUN } from './houseOfTheRisingSun';
import { PARLOR_SONGS } from './parlorSongs';

/** All words and tunes are in the public domain. */
export const SAMPLE_SONGS: readonly SongSeed[] = [
  HOUSE_OF_THE_RISING_SUN,
  ...FOLK_SONGS,
  ...PARLOR_SONGS,
];
