import { parseHeading } from '../heading';
import {
  isBlank,
  isTabEnd,
  isTabStart,
  TAB_END_MARKER,
  TAB_START_MARKER,
} from '../lines';
import {
  type Directive,
  isFormattingDirective,
  parseDirective,
} from './directive';

export interface ChordProConversion {
  lines: string[];
  title?: string;
  author?: string;
}

const DISPLAY_NAMES = new Map([['ccli', 'CCLI']]);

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

function formatDirective(directive: Directive): string[] {
  const { name, value } = directive;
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
    isFormattingDirective(directive)
  ) {
    return [];
  }
  if (name === 'comment' || name === 'comment_italic') {
    const heading = parseHeading(value);
    const isAside = name === 'comment_italic' && !value.startsWith('(');
    const plainLine = isAside ? `(${value})` : value;
    return [heading === null ? plainLine : `[${heading}]`];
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
