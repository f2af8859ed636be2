import {
  isTabEnd,
  isTabStart,
  TAB_END_MARKER,
  TAB_START_MARKER,
} from '../lines';

/** An optional string name, then frets and techniques. A remark may follow. */
const STAFF_LINE =
  /^(?:([A-Ha-h][#b♯♭]?\d?) {0,3})?([|:[\d–—-][\d|:xXhpbrstvo/\\~()<>^*.=+\]–—-]*)/;
const MIN_DASH_COUNT = 3;

function isStaffLine(line: string): boolean {
  const [, stringName, staff = ''] = STAFF_LINE.exec(line.trim()) ?? [];
  const dashCount = staff.match(/[–—-]/g)?.length ?? 0;
  // Dashes alone are a horizontal rule.
  return (
    dashCount >= MIN_DASH_COUNT &&
    (stringName !== undefined || /[|\d]/.test(staff))
  );
}

/** One line alone could be a count-in (`1-2-3-4`) or a held chord (`G----`). */
function isStaff(lines: readonly string[]): boolean {
  return (
    lines.length > 1 || lines.some(line => /\|[–—-]+\d/.test(line.slice(0, 80)))
  );
}

export interface LineRun {
  isTabBlock: boolean;
  /** Includes the markers of a tab block. */
  lines: string[];
}

/** Separates tab blocks from other lines, enclosing unmarked tablature in markers. */
export function separateTabBlocks(lines: readonly string[]): LineRun[] {
  const runs: LineRun[] = [];
  let textLines: string[] = [];

  function appendTabBlock(blockLines: string[]): void {
    runs.push(
      { isTabBlock: false, lines: textLines },
      { isTabBlock: true, lines: blockLines },
    );
    textLines = [];
  }

  function findIndexFrom(
    start: number,
    matches: (line: string) => boolean,
  ): number {
    let index = start;
    while (index < lines.length && !matches(lines[index]!)) {
      index += 1;
    }
    return index;
  }

  let index = 0;
  while (index < lines.length) {
    const line = lines[index]!;
    if (isTabStart(line)) {
      const end = findIndexFrom(index, isTabEnd) + 1;
      appendTabBlock(lines.slice(index, end));
      index = end;
      continue;
    }
    const staffLines = lines.slice(
      index,
      findIndexFrom(index, nextLine => !isStaffLine(nextLine)),
    );
    if (isStaff(staffLines)) {
      appendTabBlock([TAB_START_MARKER, ...staffLines, TAB_END_MARKER]);
      index += staffLines.length;
    } else {
      textLines.push(line);
      index += 1;
    }
  }
  return [...runs, { isTabBlock: false, lines: textLines }];
}
