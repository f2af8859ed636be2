export interface VideoLink {
  videoId: string;
  startSeconds: number;
}

const VIDEO_ID_PATTERN = /^[\w-]{11}$/;
/** Embed path segments that have the length of a video ID. */
const RESERVED_PATH_SEGMENTS = ['videoseries', 'live_stream'];

// React Native's `URL` misreads hosts, so the components are matched here.
const URL_PATTERN =
  /^(?:(?:https?:)?\/\/)?([a-z.-]+)(\/[^?#]*)(?:\?([^#]*))?(?:#(.*))?$/i;
const SITE_HOST_PATTERN =
  /^(?:(?:www\.|m\.|music\.)?youtube|(?:www\.)?youtube-nocookie)\.com$/i;
const SHORT_HOST_PATTERN = /^(?:www\.)?youtu\.be$/i;
const WATCH_PATH_PATTERN = /^\/watch\/?$/;
const SITE_PATH_PATTERN = /^\/(?:shorts|live|embed)\/([^/]+)\/?$/;
const SHORT_PATH_PATTERN = /^\/([^/]+)\/?$/;
const START_TIME_PATTERN =
  /^(?:(\d{1,3})h)?(?:(\d{1,5})m)?(?:(\d{1,7})(?:\.\d+)?s?)?$/i;

/** Whitespace, and the quotes and brackets that enclose a link in a message. */
const TOKEN_SEPARATOR_PATTERN = /[\s<>([\]"'“”‘’«»]+/;
const INVISIBLE_CHARACTER_PATTERN =
  /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const TRAILING_PUNCTUATION_PATTERN = /[).,;:!?]{1,3}$/;

/** Returns the first YouTube watch, short, live or embed link in `text`. */
export function parseVideoLink(text: string): VideoLink | null {
  const tokens = text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .split(TOKEN_SEPARATOR_PATTERN);
  for (const token of tokens) {
    const link = parseUrl(token.replace(TRAILING_PUNCTUATION_PATTERN, ''));
    if (link) {
      return link;
    }
  }
  return null;
}

export function formatWatchUrl({ videoId, startSeconds }: VideoLink): string {
  const url = `https://www.youtube.com/watch?v=${videoId}`;
  return startSeconds >= 1 ? `${url}&t=${Math.floor(startSeconds)}s` : url;
}

function parseUrl(url: string): VideoLink | null {
  const [, host = '', path = '', query = '', fragment = ''] =
    URL_PATTERN.exec(url) ?? [];
  const videoId = findVideoId(host, path, query);
  if (
    videoId === undefined ||
    !VIDEO_ID_PATTERN.test(videoId) ||
    RESERVED_PATH_SEGMENTS.includes(videoId)
  ) {
    return null;
  }
  const startTime =
    findParameter(query, 't') ??
    findParameter(fragment, 't') ??
    findParameter(query, 'start') ??
    findParameter(query, 'time_continue');
  return { videoId, startSeconds: parseStartSeconds(startTime ?? '') };
}

function findVideoId(
  host: string,
  path: string,
  query: string,
): string | undefined {
  if (SHORT_HOST_PATTERN.test(host)) {
    return SHORT_PATH_PATTERN.exec(path)?.[1];
  }
  if (!SITE_HOST_PATTERN.test(host)) {
    return undefined;
  }
  return WATCH_PATH_PATTERN.test(path)
    ? findParameter(query, 'v')
    : SITE_PATH_PATTERN.exec(path)?.[1];
}

function findParameter(query: string, name: string): string | undefined {
  const prefix = `${name}=`;
  // A link copied from HTML source has `&amp;` as its separator.
  return query
    .split(/&(?:amp;)?/)
    .find(parameter => parameter.startsWith(prefix))
    ?.slice(prefix.length);
}

function parseStartSeconds(value: string): number {
  const [, hours = 0, minutes = 0, seconds = 0] =
    START_TIME_PATTERN.exec(value) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}
