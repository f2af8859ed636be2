import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import {
  BODY_LABEL,
  fillFields,
  getStoredSongs,
  renderNewSongEditor,
  renderSongEditor,
  waitForSongScreen,
} from '../../../test/editorActions';
import { pressButton } from '../../../test/renderApp';
import { MAX_BODY_BYTES } from '../../domain/song';
import { createVideoStudy } from '../../domain/video/videoStudy';

const REQUIRED_FIELDS = { Title: 'Paper Boat', Author: 'Abe' };
const PASTED_BODY = 'G       C\nrow the boat home';
const CONVERTED_BODY = '[G]row the [C]boat home';

describe('saving', () => {
  it('stores a new song with trimmed fields and opens it', async () => {
    const { database } = await renderNewSongEditor();
    await fillFields({
      Title: ' Paper Boat ',
      Author: 'Abe ',
      Notes: 'Capo 2\n',
      [BODY_LABEL]: '[C]sail',
    });

    await pressButton('Save');

    await waitForSongScreen();
    expect(await getStoredSongs(database)).toMatchObject([
      {
        title: 'Paper Boat',
        author: 'Abe',
        notes: 'Capo 2',
        body: '[C]sail',
        videoUrl: null,
        source: 'manual',
      },
    ]);
  });

  it('keeps the preferences of an edited song', async () => {
    const { database } = await renderSongEditor({
      title: 'Alpha',
      transpose: 2,
      fontSize: 30,
    });
    await fillFields({ Title: 'Beta' });

    await pressButton('Save');

    await waitForSongScreen();
    expect(await getStoredSongs(database)).toMatchObject([
      { title: 'Beta', transpose: 2, fontSize: 30 },
    ]);
  });

  it('stores one song when Save is pressed twice at once', async () => {
    const { database } = await renderNewSongEditor();
    await fillFields(REQUIRED_FIELDS);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await waitForSongScreen();
    expect(await getStoredSongs(database)).toHaveLength(1);
  });

  it('shows a failed write and saves the same text on Retry', async () => {
    const { database } = await renderNewSongEditor();
    await fillFields({ ...REQUIRED_FIELDS, [BODY_LABEL]: '[C]sail' });
    database.failures.writes = true;

    await pressButton('Save');
    await screen.findByText('The song wasn’t saved');
    database.failures.writes = false;
    await pressButton('Retry');

    await waitForSongScreen();
    expect(await getStoredSongs(database)).toMatchObject([{ body: '[C]sail' }]);
  });
});

describe('validation', () => {
  it('asks for a title and an author only after Save', async () => {
    await renderNewSongEditor();
    await fillFields({ Title: '  ' });
    expect(screen.queryByText('Enter a title')).toBeNull();

    await pressButton('Save');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
    expect(screen.getByText('Enter an author')).toBeOnTheScreen();
  });

  it.each([
    ['Title', 'The title can have at most 200 characters', 'a'.repeat(201)],
    ['Author', 'The author can have at most 120 characters', 'a'.repeat(121)],
    ['Video link', 'Enter a video link', 'https://example.com/song'],
    [BODY_LABEL, 'The song can be at most 200 KB', 'é'.repeat(102_401)],
  ])(
    'refuses an invalid "%s" and keeps its text',
    async (label, message, text) => {
      const { database } = await renderNewSongEditor();
      await fillFields({ ...REQUIRED_FIELDS, [label]: text });

      await pressButton('Save');

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText(label).props.value).toBe(text);
      expect(await getStoredSongs(database)).toEqual([]);
    },
  );
});

it('fills in a suggested author', async () => {
  await renderNewSongEditor([
    { title: 'Hard Times', author: 'Stephen Foster' },
  ]);
  await fillFields({ Author: 'fos' });

  await pressButton('Use author Stephen Foster');

  expect(screen.getByLabelText('Author')).toHaveDisplayValue('Stephen Foster');
});

it('lists bracket text that will not be transposed in the preview', async () => {
  await renderSongEditor({
    title: 'Alpha',
    body: '[Chorus]\n[H7]la [G]la [x2]',
  });

  await userEvent.press(screen.getByRole('tab', { name: 'Preview' }));

  expect(screen.getByText('[H7], [x2]')).toBeOnTheScreen();
});

it('inserts a chord of the song at the caret', async () => {
  await renderSongEditor({ title: 'Alpha', body: '[Am]row the boat' });
  fireEvent(screen.getByLabelText(BODY_LABEL), 'selectionChange', {
    nativeEvent: { selection: { start: 12, end: 12 } },
  });

  await pressButton('Insert Am');

  expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue(
    '[Am]row the [Am]boat',
  );
});

it('shows the insert bar above the keyboard only for the body', async () => {
  await renderNewSongEditor();
  fireEvent(screen.getByLabelText('Title'), 'focus');
  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { screenY: 900, height: 434 },
    }),
  );
  expect(screen.queryByLabelText('Insert brackets')).toBeNull();

  fireEvent(screen.getByLabelText(BODY_LABEL), 'focus');

  expect(screen.getByLabelText('Insert brackets')).toBeOnTheScreen();
});

describe('conversion', () => {
  it('offers Undo when its result exceeds the size limit', async () => {
    const body =
      PASTED_BODY.padEnd(MAX_BODY_BYTES - 40, 'e') + '\n\n' + 'G '.repeat(19);
    await renderNewSongEditor();
    await fillFields({ [BODY_LABEL]: body });
    await pressButton('Convert');
    await screen.findByText('The song can be at most 200 KB');

    await pressButton('Undo');

    expect(screen.getByLabelText(BODY_LABEL).props.value).toBe(body);
  });

  it('fills only the empty fields from ChordPro', async () => {
    await renderNewSongEditor();
    await fillFields({
      Author: 'Zed',
      [BODY_LABEL]: '{t: Paper Boat}\n{artist: Abe}\n[C]sail',
    });

    await pressButton('Convert');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paper Boat');
    expect(screen.getByLabelText('Author')).toHaveDisplayValue('Zed');
  });

  it('restores the body and the filled fields on Undo', async () => {
    const body = `{t: Paper Boat}\n${PASTED_BODY}`;
    await renderNewSongEditor();
    await fillFields({ [BODY_LABEL]: body });
    await pressButton('Convert');

    await pressButton('Undo');

    expect(screen.getByLabelText(BODY_LABEL).props.value).toBe(body);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });

  it('withdraws Undo once the converted body is edited', async () => {
    await renderNewSongEditor();
    await fillFields({ [BODY_LABEL]: PASTED_BODY });
    await pressButton('Convert');

    await fillFields({ [BODY_LABEL]: `${CONVERTED_BODY} again` });

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it.each([
    ['Convert and save', CONVERTED_BODY],
    ['Save as is', PASTED_BODY],
  ])('asks on Save and follows "%s"', async (answer, body) => {
    const { database } = await renderNewSongEditor();
    await fillFields({ ...REQUIRED_FIELDS, [BODY_LABEL]: PASTED_BODY });

    await pressButton('Save');
    await pressButton(answer);

    await waitForSongScreen();
    expect(await getStoredSongs(database)).toMatchObject([{ body }]);
  });

  it('asks only for the author when ChordPro text has a title', async () => {
    await renderNewSongEditor();
    await fillFields({ [BODY_LABEL]: '{title: Paper Boat}\n[C]sail' });

    await pressButton('Save');
    await pressButton('Convert and save');

    expect(await screen.findByText('Enter an author')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Paper Boat');
  });

  it('does not ask again about a body that was saved as it is', async () => {
    const { database } = await renderSongEditor({
      title: 'Alpha',
      body: PASTED_BODY,
    });
    await fillFields({ Notes: 'Capo 2' });

    await pressButton('Save');

    await waitForSongScreen();
    expect(await getStoredSongs(database)).toMatchObject([
      { body: PASTED_BODY, notes: 'Capo 2' },
    ]);
  });
});

describe('video', () => {
  const song = {
    title: 'Alpha',
    body: '[Chorus]\nrow the boat',
    videoUrl: 'https://youtu.be/aqz-KE-bpKQ',
    videoStudy: {
      ...createVideoStudy(0),
      syncPoints: [{ sectionIndex: 0, timeSeconds: 4 }],
    },
  };

  it('confirms a valid link with its start time', async () => {
    await renderNewSongEditor();

    await fillFields({ 'Video link': 'youtu.be/aqz-KE-bpKQ?t=65' });

    expect(screen.getByText('YouTube video, starts at 1:05')).toBeOnTheScreen();
  });

  it('keeps sync points with their section under another link to the same video', async () => {
    const { database } = await renderSongEditor(song);
    await fillFields({
      'Video link': 'https://www.youtube.com/watch?v=aqz-KE-bpKQ',
      [BODY_LABEL]: `[Intro]\n[G]\n\n${song.body}`,
    });

    await pressButton('Save');

    await waitForSongScreen();
    expect(await getStoredSongs(database)).toMatchObject([
      { videoStudy: { syncPoints: [{ sectionIndex: 1, timeSeconds: 4 }] } },
    ]);
  });

  it.each([
    ['Replace video', 'youtu.be/jNQXAC9IVRw'],
    ['Remove video', ''],
  ])('clears sync points only after "%s"', async (answer, link) => {
    const { database } = await renderSongEditor(song);
    await fillFields({ 'Video link': link });

    await pressButton('Save');
    expect(await getStoredSongs(database)).toMatchObject([song]);
    await pressButton(answer);

    await waitForSongScreen();
    expect(await getStoredSongs(database)).toMatchObject([
      { videoUrl: link || null, videoStudy: null },
    ]);
  });
});
