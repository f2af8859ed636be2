import type { PlaylistSeed } from '../seedArchive';

export const SAMPLE_PLAYLISTS: readonly PlaylistSeed[] = [
  {
    name: 'Friday, first set',
    songTitles: [
      'Wayfaring Stranger',
      'Hard Times',
      'House of the Rising Sun',
      'Wildwood Flower',
      'Midnight Special',
      'Auld Lang Syne',
    ],
  },
  {
    name: 'Campfire',
    songTitles: [
      'Oh! Susanna',
      'Simple Gifts',
      'Midnight Special',
      'Amazing Grace',
    ],
  },
  { name: 'Learning now', songTitles: ['Scarborough Fair', 'Danny Boy'] },
];
