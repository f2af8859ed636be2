import fc from 'fast-check';
import { parseSheet } from '../sheet/parseSheet';
import { remapSyncPoints } from './remapSyncPoints';
import { createVideoStudy } from './videoStudy';

const INTRO = '[Intro]\n[Am] [C] [D] [F]';
const VERSE_1 =
  '[Verse 1]\nThere [Am]is a house in New Orleans\nThey call the Rising Sun';
const VERSE_2 =
  '[Verse 2]\nMy [Am]mother was a tailor\nShe sewed my new blue jeans';
const CHORUS =
  '[Chorus]\nOh [Am]mother tell your children\nNot to do what I have done';
const BRIDGE = '[Bridge]\nOne foot on the platform';

/** Syncs every previous section and returns its next index, or null. */
function remapIndexes(previous: string[], next: string[]): (number | null)[] {
  const { syncPoints } = remapSyncPoints(
    {
      ...createVideoStudy(0),
      syncPoints: previous.map((_, index) => ({
        sectionIndex: index,
        timeSeconds: index,
      })),
    },
    parseSheet(previous.join('\n\n')),
    parseSheet(next.join('\n\n')),
  );
  return previous.map(
    (_, index) =>
      syncPoints.find(point => point.timeSeconds === index)?.sectionIndex ??
      null,
  );
}

describe('remapSyncPoints', () => {
  it('follows sections past an inserted one', () => {
    expect(
      remapIndexes([VERSE_1, CHORUS], [INTRO, VERSE_1, BRIDGE, CHORUS]),
    ).toEqual([1, 3]);
  });

  it('follows a section that was reworded and moved', () => {
    const reworded = 'My mother was a seamstress\nShe sewed my old blue jeans';

    expect(
      remapIndexes([VERSE_1, VERSE_2, CHORUS], [reworded, VERSE_1, CHORUS]),
    ).toEqual([1, 0, 2]);
  });

  it('keeps a section that was rewritten between the same neighbors', () => {
    expect(
      remapIndexes(
        [VERSE_1, 'la la la', CHORUS],
        [VERSE_1, 'Other words', CHORUS],
      ),
    ).toEqual([0, 1, 2]);
  });

  it('follows the lyrics when verses are renumbered', () => {
    const renumbered = VERSE_2.replace('Verse 2', 'Verse 1');

    expect(remapIndexes([VERSE_1, VERSE_2], [renumbered])).toEqual([null, 0]);
  });

  it('follows an instrumental section whose chords changed', () => {
    expect(
      remapIndexes([INTRO, VERSE_1], ['Capo 2', '[Intro]\n[Em] [G]', VERSE_1]),
    ).toEqual([1, 2]);
  });

  it('tells identical choruses apart by their neighbors', () => {
    expect(
      remapIndexes(
        [VERSE_1, CHORUS, VERSE_2, CHORUS],
        [VERSE_1, CHORUS, BRIDGE, CHORUS, VERSE_2, CHORUS],
      ),
    ).toEqual([0, 1, 4, 5]);
  });

  it('moves the times of a deleted repeat to the remaining chorus', () => {
    expect(remapIndexes([CHORUS, VERSE_1, CHORUS], [CHORUS, VERSE_1])).toEqual([
      0, 1, 0,
    ]);
  });

  it('keeps the time with the first half of a split section', () => {
    const halves = VERSE_2.replace('tailor\n', 'tailor\n\n');

    expect(remapIndexes([VERSE_2, CHORUS], [halves, CHORUS])).toEqual([0, 2]);
  });

  it('removes the times of a deleted section', () => {
    expect(remapIndexes([VERSE_1, BRIDGE, CHORUS], [VERSE_1, CHORUS])).toEqual([
      0,
      null,
      1,
    ]);
  });

  const SECTIONS = [INTRO, VERSE_1, VERSE_2, CHORUS, BRIDGE];

  it('follows any permutation', () => {
    fc.assert(
      fc.property(
        fc.shuffledSubarray(SECTIONS, { minLength: SECTIONS.length }),
        next => {
          expect(remapIndexes(SECTIONS, next)).toEqual(
            SECTIONS.map(section => next.indexOf(section)),
          );
        },
      ),
    );
  });

  it('changes nothing in an unchanged body, whatever it repeats', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...SECTIONS)), sections => {
        expect(remapIndexes(sections, sections)).toEqual([...sections.keys()]);
      }),
    );
  });
});
