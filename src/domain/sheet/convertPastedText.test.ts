import pastedTextCases from '../../../test/fixtures/pasted-text.json';
import { convertPastedText } from './convertPastedText';

it.each(pastedTextCases)(
  'converts the sample "$name"',
  ({ text, expected }) => {
    expect(convertPastedText(text)).toEqual(expected);
  },
);
