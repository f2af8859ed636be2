/** A string name with the bar line or colon after it (`e|`, `F# |`), or a bar line alone. */
const STRING_LABEL = /^ {0,3}(?:[A-Ha-h][#b]?\d? {0,3}(?:[|:]|(?=-))|\|)/;
const STAFF_DASHES = /[–—-]{2}|[–—-]\d/;
const MIN_STRING_COUNT = 4;

interface TabLine {
  text: string;
  /** Repeated before each continuation. */
  label: string;
  isStaff: boolean;
}

function parseTabLine(text: string): TabLine {
  const isStaff = STAFF_DASHES.test(text);
  return {
    text: text.trimEnd(),
    isStaff,
    label: (isStaff && STRING_LABEL.exec(text)?.[0]) || '',
  };
}

/** The period at which the string names repeat, for staves typed without a blank line between them. */
function countStrings(labels: readonly string[]): number {
  const period = labels.findIndex(
    (_, index) =>
      index >= MIN_STRING_COUNT &&
      labels[index] === labels[0] &&
      labels[index + 1] === labels[1] &&
      labels[0] !== labels[1],
  );
  return period === -1 ? Infinity : period;
}

/** Splits at blank lines and where the string names start again. */
function splitIntoStaves(lines: readonly TabLine[]): TabLine[][] {
  const stringCount = countStrings(
    lines.filter(line => line.isStaff).map(line => line.label),
  );
  const staves: TabLine[][] = [[]];
  let staffLineCount = 0;
  for (const line of lines) {
    if (line.text === '' || staffLineCount === stringCount) {
      staves.push([]);
      staffLineCount = 0;
    }
    if (line.text !== '') {
      staves[staves.length - 1]!.push(line);
      staffLineCount += Number(line.isStaff);
    }
  }
  return staves.filter(staff => staff.length > 0);
}

/** Breaks after the last bar line that fits, otherwise where no number or word is cut. */
function findBreakColumn(
  lines: readonly TabLine[],
  minColumn: number,
  maxColumn: number,
): number {
  const staffLines = lines.filter(line => line.isStaff);
  const isAfterBarLine = (column: number): boolean =>
    staffLines.length > 0 &&
    staffLines.every(
      ({ text }) => text[column - 1] === '|' && text[column] !== '|',
    );
  const isBetweenWords = (column: number): boolean =>
    lines.every(
      ({ text }) => !/^[^\s|–—-]{2}$/.test(text.slice(column - 1, column + 1)),
    );
  const columns = Array.from(
    { length: maxColumn - minColumn + 1 },
    (_, index) => maxColumn - index,
  );
  return (
    columns.find(column => isAfterBarLine(column) && isBetweenWords(column)) ??
    columns.find(isBetweenWords) ??
    maxColumn
  );
}

function wrapStaff(
  staff: readonly TabLine[],
  maxColumnCount: number,
): string[][] {
  const labelWidth = staff.reduce(
    (width, { label }) => Math.max(width, label.length),
    0,
  );
  const systems: string[][] = [];
  let lines = staff;
  let startColumn = 0;
  while (lines.length > 0) {
    const indent = startColumn === 0 ? 0 : labelWidth;
    const maxColumn = startColumn + maxColumnCount - indent;
    const endColumn = lines.every(({ text }) => text.length <= maxColumn)
      ? maxColumn
      : findBreakColumn(
          lines,
          startColumn + Math.ceil(maxColumnCount / 3),
          maxColumn,
        );
    systems.push(
      lines.map(
        ({ text, label }) =>
          (indent ? label.padStart(indent) : '') +
          text.slice(startColumn, endColumn),
      ),
    );
    lines = lines.filter(({ text }) => text.length > endColumn);
    startColumn = endColumn;
  }
  return systems;
}

/**
 * Splits a tab block into systems of at most `maxColumnCount` columns. All
 * strings of a staff break at the same column and keep their names.
 */
export function wrapTablature(
  lines: readonly string[],
  maxColumnCount: number,
): string[][] {
  return splitIntoStaves(lines.map(parseTabLine)).flatMap(staff =>
    wrapStaff(staff, maxColumnCount),
  );
}
