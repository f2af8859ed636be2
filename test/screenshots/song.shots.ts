import { SAMPLE_SONGS } from '../../dev/samples/sampleSongs';
import {
  getButton,
  openApp,
  openSong,
  setDatabaseFailures,
} from '../e2e/support/app';
import { LONG_TEXT_SONGS } from '../fixtures/longTextSongs';
import { captureState } from './captureState';

const playableChords = ['G', 'C', 'D', 'Em', 'Am', 'D7', 'G7'];

function captureSong(
  name,
  song,
  act = async _page => {},
  settings = { playableChords },
) {
  captureState(name, async page => {
    await openApp(page, { songs: [song], settings });
    await openSong(page, song.title);
    await act(page);
  });
}

const findSample = title => SAMPLE_SONGS.find(song => song.title === title)!;
const showHint = page => getButton(page, 'Suggest a key').tap();

captureSong('song', findSample('Hard Times'));
captureSong('song-tab-and-notes', findSample('Scarborough Fair'));
captureSong('song-40pt', { ...findSample('Danny Boy'), fontSize: 40 });
captureSong('song-12pt', { ...findSample('Simple Gifts'), fontSize: 12 });
captureSong('song-long-text', LONG_TEXT_SONGS[0]);
captureSong('song-empty', { title: 'Untitled waltz' });
captureSong('song-hint', findSample('Amazing Grace'), showHint);
captureSong('song-hint-partial', findSample('Danny Boy'), showHint);
captureSong('song-hint-no-settings', findSample('Amazing Grace'), showHint, {
  playableChords: [],
});
captureSong(
  'song-hint-no-chords',
  { title: 'Round', body: 'Row, row, row your boat' },
  showHint,
);
captureSong('song-failed-write', findSample('Hard Times'), async page => {
  await setDatabaseFailures(page, { writes: true });
  await getButton(page, 'Transpose up').tap();
});
