import { parseHeading } from '../heading';
import {
  isBlank,
  isTabEnd,
  isTabStart,
  TAB_END_MARKER,
  TAB_START_MARKER,
} from '../lines';

export interface ChordProConversion {
  lines: string[];
  title?: string;
  author?: string;
}

interface Directive {
  /** The long form in lower case: `start_of_chorus` for `{soc}`. */
  name: string;
  value: string;
}

const DIRECTIVE = /^\{ *([a-z][\w-]*)(?:( *:|\s)([^{}]*))?\}$/i;

const LONG_NAMES = new Map([
  ['t', 'title'],
  ['st', 'subtitle'],
  ['a', 'artist'],
  ['c', 'comment'],
  ['ci', 'comment_italic'],
  ['cb', 'comment'],
  ['comment_box', 'comment'],
  ['highlight', 'comment'],
  ['soc', 'start_of_chorus'],
  ['eoc', 'end_of_chorus'],
  ['sov', 'start_of_verse'],
  ['eov', 'end_of_verse'],
  ['sob', 'start_of_bridge'],
  ['eob', 'end_of_bridge'],
  ['sot', 'start_of_tab'],
  ['eot', 'end_of_tab'],
  ['sog', 'start_of_grid'],
  ['eog', 'end_of_grid'],
]);
const FORMATTING_NAME =
  /^(?:(?:text|chord|tab|title|footer|toc|chorus|label|grid)(?:font|size|colou?r)|[tc][fs]|new_(?:physical_)?page|npp?|column_break|colb|columns|col|pagetype|titles|(?:no_)?grid|n?g|diagrams|sort(?:title|artist)|new_song|ns)$/;
/** Other names need a colon, so that a remark such as `{softly}` stays text. */
const NAME_WITHOUT_COLON =
  /^(?:(?:start|end)_of_\w+|chorus|title|subtitle|artist|comment|capo|define|meta)$/;
const DISPLAY_NAMES = new Map([['ccli', 'CCLI']]);

function parseDirective(line: string): Directive | null {
  const match = DIRECTIVE.exec(line.trim());
  if (!match) {
    return null;
  }
  const [, typedName = '', separator = '', typedValue = ''] = match;
  const lowerCaseName = typedName.toLowerCase();
  const name = LONG_NAMES.get(lowerCaseName) ?? lowerCaseName;
  const value = typedValue.trim();
  const isDirective =
    separator.endsWith(':') ||
    (value === '' && FORMATTING_NAME.test(name)) ||
    NAME_WITHOUT_COLON.test(value === '' ? name : lowerCaseName);
  if (!isDirective) {
    return null;
  }
  const metadata = name === 'meta' ? /^(title|artist) (.+)$/.exec(value) : null;
  return metadata
    ? { name: metadata[1]!, value: metadata[2]!.trim() }
    : { name, value };
}

function getDisplayName(name: string): string {
  return (
    DISPLAY_NAMES.get(name) ??
    name.charAt(0).toUpperCase() + name.slice(1).replace(/_/g, ' ')
  );
}

/** A label that cannot be a heading, such as `A`, must not become a chord. */
function formatHeading(label: string): string {
  return parseHeading(`[${label}]`) === null ? `[Part ${label}]` : `[${label}]`;
}

function getSectionLabel(value: string): string {
  return /^label="([^"]*)"$/.exec(value)?.[1] ?? value;
}

function formatDirective({ name, value }: Directive): string[] {
  if (name === 'start_of_tab') {
    const label = getSectionLabel(value);
    return label
      ? [formatHeading(label), TAB_START_MARKER]
      : [TAB_START_MARKER];
  }
  if (name.startsWith('start_of_')) {
    const sectionType = getDisplayName(name.slice('start_of_'.length));
    return [formatHeading(getSectionLabel(value) || sectionType)];
  }
  if (name === 'chorus') {
    // A heading here would claim the verse that follows it.
    return [`Repeat ${value || 'chorus'}`];
  }
  if (
    value === '' ||
    name.startsWith('end_of_') ||
    FORMATTING_NAME.test(name)
  ) {
    return [];
  }
  if (name === 'comment' || name === 'comment_italic') {
    const heading = parseHeading(value);
    const isAside = name === 'comment_italic' && !value.startsWith('(');
    return [heading ? `[${heading}]` : isAside ? `(${value})` : value];
  }
  return [
    name === 'capo' ? `Capo ${value}` : `${getDisplayName(name)}: ${value}`,
  ];
}

function isHeading(line: string | undefined): boolean {
  return line !== undefined && parseHeading(line) !== null;
}

/** Rewrites directives in the sheet syntax. Text without any is returned as is. */
export function convertChordPro(
  inputLines: readonly string[],
): ChordProConversion {
  const result: ChordProConversion = { lines: [] };
  const { lines } = result;
  let hasDirective = false;
  let isInTabBlock = false;
  let isSectionEnded = false;

  function appendLine(line: string): void {
    const isAfterText = !isBlank(lines[lines.length - 1] ?? '');
    if (isSectionEnded && isAfterText && !isBlank(line)) {
      lines.push('');
    }
    if (isAfterText || !isBlank(line)) {
      lines.push(line);
    }
    isSectionEnded = false;
    isInTabBlock = isTabStart(line);
  }

  inputLines.forEach((line, index) => {
    const directive = parseDirective(line);
    if (isInTabBlock) {
      const isEndDirective = directive?.name === 'end_of_tab';
      hasDirective ||= isEndDirective;
      lines.push(isEndDirective ? TAB_END_MARKER : line);
      isInTabBlock = !isEndDirective && !isTabEnd(line);
      return;
    }
    if (!directive) {
      if (!line.startsWith('#')) {
        appendLine(line);
      }
      return;
    }
    hasDirective = true;
    const { name, value } = directive;
    const nextLine = inputLines[index + 1] ?? '';
    const isHeadingRedundant =
      name.startsWith('start_of_') &&
      name !== 'start_of_tab' &&
      value === '' &&
      (isHeading(lines[lines.length - 1]) ||
        isHeading(parseDirective(nextLine)?.value ?? nextLine));

    if (name === 'title' && value && !result.title) {
      result.title = value;
    } else if (name === 'artist' && value && !result.author) {
      result.author = value;
    } else if (name.startsWith('end_of_')) {
      isSectionEnded = true;
    } else if (!isHeadingRedundant) {
      formatDirective(directive).forEach(appendLine);
    }
  });
  return hasDirective ? result : { lines: [...inputLines] };
}
