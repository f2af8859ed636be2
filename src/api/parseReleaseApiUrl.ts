const HTTPS_URL = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/** Returns null unless `setting` is an HTTPS address, since requests carry passwords and tokens. */
export function parseReleaseApiUrl(setting: string): string | null {
  const url = setting.trim();
  return HTTPS_URL.test(url) ? url : null;
}
