import { parseReleaseApiUrl } from './parseReleaseApiUrl';

it.each(['https://api.example.com', 'https://example.com:8443/api/'])(
  'accepts %s',
  url => {
    expect(parseReleaseApiUrl(` ${url} `)).toBe(url);
  },
);

it.each(['', 'api.example.com', 'http://api.example.com', 'https://'])(
  'refuses "%s"',
  setting => {
    expect(parseReleaseApiUrl(setting)).toBeNull();
  },
);
