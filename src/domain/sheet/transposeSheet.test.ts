import sheetCases from '../../../test/fixtures/sheets.json';
import { formatSheetText } from './formatSheetText';
import { parseSheet } from './parseSheet';
import { getChords } from './sheetContent';
import { transposeSheet } from './transposeSheet';

function getSymbols(body: string, offset: number): string[] {
  const sheet = transposeSheet(parseSheet(body), offset);
  return getChords(sheet).map(chord => chord.symbol);
}

it.each(sheetCases)(
  '$name',
  ({ body, offset, expectedChords, expectedText }) => {
    const text = formatSheetText(transposeSheet(parseSheet(body), offset));

    expect(getSymbols(body, offset)).toEqual(expectedChords);
    expect(expectedText.filter(part => !text.includes(part))).toEqual([]);
  },
);

it('finds the key of a song that does not start on its tonic', () => {
  expect(getSymbols('[Am] [Bb] [C7] [F]', 1)).toEqual([
    'Bbm',
    'B',
    'Db7',
    'Gb',
  ]);
});

it('does not modify the sheet that it is given', () => {
  const sheet = parseSheet('[C]hello [G/B]world');

  transposeSheet(sheet, 2);

  expect(sheet).toEqual(parseSheet('[C]hello [G/B]world'));
});
