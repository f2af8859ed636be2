export interface Directive {
  /** The long form in lower case: `start_of_chorus` for `{soc}`. */
  name: string;
  value: string;
}

const BRACED_TEXT = /^\{([^{}]*)\}$/;
/** People invent names of several words: `{Latin text: J. F. Wade}`. */
const NAME_AND_COLON = /^[a-z][\w -]{0,40}:/i;
const SINGLE_WORD_AND_COLON = /^[\w-]+ *:/;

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

function getLongName(typedName: string): string {
  const name = typedName.trim().toLowerCase();
  return LONG_NAMES.get(name) ?? name;
}

/** Reads `{name}` and `{name value}`. */
function parseDirectiveWithoutColon(text: string): Directive | null {
  const [typedName = ''] = text.split(/\s/, 1);
  const value = text.slice(typedName.length).trim();
  const name = getLongName(typedName);
  // `{a little slower}` is a remark, so short names take no value here.
  const isDirective =
    value === ''
      ? NAME_WITHOUT_COLON.test(name) || FORMATTING_NAME.test(name)
      : NAME_WITHOUT_COLON.test(typedName.toLowerCase());
  return isDirective ? { name, value } : null;
}

function parseDirectiveWithColon(text: string): Directive | null {
  const prefix = NAME_AND_COLON.exec(text)?.[0];
  return prefix
    ? {
        name: getLongName(prefix.slice(0, -1)),
        value: text.slice(prefix.length).trim(),
      }
    : null;
}

export function parseDirective(line: string): Directive | null {
  const text = BRACED_TEXT.exec(line.trim())?.[1]?.trim();
  if (text === undefined) {
    return null;
  }
  const directive = SINGLE_WORD_AND_COLON.test(text)
    ? parseDirectiveWithColon(text)
    : (parseDirectiveWithoutColon(text) ?? parseDirectiveWithColon(text));
  const metadata =
    directive?.name === 'meta' && /^(title|artist) (.+)$/.exec(directive.value);
  return metadata
    ? { name: metadata[1]!, value: metadata[2]!.trim() }
    : directive;
}

export function isFormattingDirective({ name }: Directive): boolean {
  return FORMATTING_NAME.test(name);
}
