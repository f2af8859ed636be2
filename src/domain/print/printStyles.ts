/** 80 columns of a 0.6 em monospace font at 10 pt are 170 mm; A4 has 174 mm between the margins. */
export const MAX_TAB_COLUMN_COUNT = 80;

// The print view cannot load the app's fonts. A chord and its syllable share an
// inline block, which a page break never splits. Their line heights are whole
// pixels, because fractions shift the baseline from one block to the next.
export const PRINT_STYLES = `
@page { margin: 14mm 18mm; }
body { margin: 0; font: 12pt/21px Georgia, 'Noto Serif', serif; color: #111; overflow-wrap: break-word; }
h1, h2, p, pre { margin: 0; }
h2, pre, .offset, .chord, .annotation { font-family: Menlo, 'Droid Sans Mono', monospace; }
header { padding-bottom: 8pt; border-bottom: 0.5pt solid #111; }
h1 { font-size: 22pt; font-weight: normal; line-height: 1.2; }
.author, .notes { color: #555; }
.notes { margin-top: 10pt; white-space: pre-wrap; }
h2, .offset { font-size: 8.5pt; font-weight: normal; letter-spacing: 1pt; text-transform: uppercase; color: #555; }
.offset { float: right; margin: 3pt 0 0 12pt; }
section { margin-top: 12pt; }
h2 { margin-bottom: 2pt; line-height: 16px; }
.unbroken, .line, pre { page-break-inside: avoid; }
.line { padding: 1.5pt 0; white-space: pre-wrap; }
.word, .syllable { display: inline-block; max-width: 100%; vertical-align: bottom; }
.chord, .annotation { display: block; padding-right: 0.6em; font-size: 10.5pt; line-height: 17px; }
.chord { font-weight: bold; color: #b5301a; }
.annotation { color: #555; }
.instrumental .syllable { padding-right: 0.6em; }
pre { padding: 4pt 0; font-size: 10pt; line-height: 1.2; white-space: pre-wrap; word-break: break-all; }
`;
