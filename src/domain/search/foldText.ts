const NON_ASCII = /[\u0080-\uffff]/;
const APOSTROPHES = /[`´‘’‛ʹʻʼ′]/g;
const ACCENTS_AND_INVISIBLES =
  /[\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufeff]/g;

/** Letters that Unicode normalization does not reduce to a base letter. */
const LETTER_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(LETTER_EQUIVALENTS).join('')}]`,
  'g',
);

/** Removes differences of case, accents and apostrophe style. */
export function foldText(text: string): string {
  const plainText = text.replace(APOSTROPHES, "'");
  // normalize() calls into the platform on Hermes, so ASCII text skips it.
  if (!NON_ASCII.test(plainText)) {
    return plainText.toLowerCase();
  }
  return plainText
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(SPECIAL_LETTERS, letter => LETTER_EQUIVALENTS[letter] ?? letter)
    .normalize('NFC');
}
