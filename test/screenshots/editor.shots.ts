import { HOUSE_OF_THE_RISING_SUN } from '../../dev/samples/houseOfTheRisingSun';
import { createVideoStudy } from '../../src/domain/video/videoStudy';
import { getButton, openTab, setDatabaseFailures } from '../e2e/support/app';
import {
  fillSong,
  getBodyField,
  getField,
  killApp,
  openNewSongEditor,
  openSongEditor,
} from '../e2e/support/editor';
import { LONG_TEXT_SONGS } from '../fixtures/longTextSongs';
import { captureState } from './captureState';

const PASTED_SHEET = `Intro: G C G D

[Verse 1]
 G      G7         C         G
Amazing grace, how sweet the sound
     G       Em          D
That saved a wretch like me

e|--3-----3--|
B|----0-----0|`;

const song = {
  ...HOUSE_OF_THE_RISING_SUN,
  videoUrl: 'https://youtu.be/aqz-KE-bpKQ?t=65',
  videoStudy: {
    ...createVideoStudy(0),
    syncPoints: [{ sectionIndex: 0, timeSeconds: 4 }],
  },
};

function captureEditing(name, act = async _page => {}) {
  captureState(name, async page => {
    await openSongEditor(page, song);
    await act(page);
  });
}

function captureNewSong(name, act = async _page => {}) {
  captureState(name, async page => {
    await openNewSongEditor(page, 'sample');
    await act(page);
  });
}

captureNewSong('editor-new');
captureNewSong('editor-empty-preview', page => openTab(page, 'Preview'));
captureNewSong('editor-author-suggestions', page =>
  getField(page, 'Author').fill('t'),
);
captureNewSong('editor-invalid', async page => {
  await getField(page, 'Video link').fill('example.com/rising-sun');
  await getButton(page, 'Save').tap();
});
captureNewSong('editor-body-too-long', page =>
  fillSong(page, { body: '[C]la la la '.repeat(18_000) }),
);
captureNewSong('editor-pasted', page => fillSong(page, { body: PASTED_SHEET }));
captureNewSong('editor-converted', async page => {
  await fillSong(page, { body: PASTED_SHEET });
  await getButton(page, 'Convert').tap();
});
captureNewSong('editor-convert-prompt', async page => {
  await fillSong(page, { body: PASTED_SHEET });
  await getButton(page, 'Save').tap();
});
captureNewSong('editor-preview', async page => {
  await fillSong(page, {
    body: `Intro: | [Am] | [E7] | x2\n[H7]Oh [em]mother [x2]\n\n${song.body}`,
  });
  await openTab(page, 'Preview');
});

captureEditing('editor');
captureEditing('editor-headings', async page => {
  await getBodyField(page).focus();
  await getButton(page, 'Insert section heading').tap();
});
captureEditing('editor-discard', async page => {
  await getField(page, 'Notes').fill('Capo 2');
  await getButton(page, 'Cancel').tap();
});
captureEditing('editor-replace-video', async page => {
  await getField(page, 'Video link').fill('youtu.be/jNQXAC9IVRw');
  await getButton(page, 'Save').tap();
});
captureEditing('editor-failed-save', async page => {
  await setDatabaseFailures(page, { writes: true });
  await getButton(page, 'Save').tap();
});
captureEditing('editor-draft-prompt', async page => {
  await getField(page, 'Notes').fill('Capo 2');
  await killApp(page, 'Capo 2');
  await getButton(page, 'Continue').waitFor();
});
captureEditing('editor-draft-restored', async page => {
  await getField(page, 'Notes').fill('Capo 2');
  await killApp(page, 'Capo 2');
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Discard').waitFor();
});

captureState('editor-long-text', page =>
  openSongEditor(page, LONG_TEXT_SONGS[0]),
);
