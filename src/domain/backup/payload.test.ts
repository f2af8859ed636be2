import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import payload from '../../../test/fixtures/version1/backup.json';
import {
  CorruptPayloadError,
  NewerPayloadError,
  parsePayload,
  PAYLOAD_LIMIT_BYTES,
  PayloadTooLargeError,
  serializePayload,
} from './payload';

const archive = parsePayload(payload, 1);

const CORRUPTIONS = {
  'a missing key': copy => delete copy.settings,
  'an empty title': copy => (copy.songs[0].title = ''),
  'a font size out of range': copy => (copy.songs[0].fontSize = 400),
  'malformed video study data': copy => (copy.songs[0].videoStudy.loop = {}),
  'a duplicate song id': copy => copy.songs.push(copy.songs[0]),
  'an entry without its song': copy => copy.songs.pop(),
  'an entry without its playlist': copy =>
    (copy.entries[0].playlistId = randomUUID()),
  'a song twice in a playlist': copy =>
    (copy.entries[1].songId = copy.entries[0].songId),
  'a gap in the entry positions': copy => (copy.entries[0].position = 9),
  'a repeated playlist position': copy => (copy.playlists[1].position = 0),
  'an unknown playable chord': copy => copy.settings.playableChords.push('H'),
};

function createArchiveOfSize(sizeBytes: number) {
  const songs = Array.from({ length: 100 }, (_, index) => ({
    ...archive.songs[0],
    id: randomUUID(),
    title: `Song ${index}`,
    body: 'é'.repeat(index === 0 ? 0 : 99_900 + 10 * index),
  }));
  const padded = { ...archive, songs, entries: [] };
  songs[0].body = 'a'.repeat(
    sizeBytes - Buffer.byteLength(JSON.stringify(padded)),
  );
  return padded;
}

describe('parsePayload', () => {
  it.each(Object.entries(CORRUPTIONS))('refuses %s', (_, corrupt) => {
    const copy = JSON.parse(JSON.stringify(payload));
    corrupt(copy);

    expect(() => parsePayload(copy, 1)).toThrow(CorruptPayloadError);
  });

  it('refuses any value in place of the songs', () => {
    fc.assert(
      fc.property(fc.jsonValue(), songs => {
        expect(() => parsePayload({ ...payload, songs }, 1)).toThrow(
          CorruptPayloadError,
        );
      }),
    );
  });

  it('refuses a newer schema version even if the payload is valid', () => {
    expect(() => parsePayload(payload, 2)).toThrow(NewerPayloadError);
  });
});

describe('serializePayload', () => {
  it('accepts a payload one byte under the limit', () => {
    const { sizeBytes } = serializePayload(
      createArchiveOfSize(PAYLOAD_LIMIT_BYTES - 1),
    );

    expect(sizeBytes).toBe(PAYLOAD_LIMIT_BYTES - 1);
  });

  it('refuses a payload at the limit, naming the largest songs', () => {
    const serialize = () =>
      serializePayload(createArchiveOfSize(PAYLOAD_LIMIT_BYTES));

    expect(serialize).toThrow(PayloadTooLargeError);
    expect(serialize).toThrow(
      expect.objectContaining({
        largestSongs: ['Song 99', 'Song 98', 'Song 97'].map(title =>
          expect.objectContaining({ title }),
        ),
      }),
    );
  });

  it('refuses a song that could not be restored, naming it', () => {
    const songs = archive.songs.map(song => ({ ...song, scrollSpeed: 0 }));

    expect(() => serializePayload({ ...archive, songs })).toThrow(
      expect.objectContaining({ songTitle: 'Oh! Susanna' }),
    );
  });
});
