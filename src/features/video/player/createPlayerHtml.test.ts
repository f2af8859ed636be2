import { spawnSync } from 'node:child_process';
import { createPlayerHtml } from './createPlayerHtml';

describe('createPlayerHtml', () => {
  it('embeds an up-to-date bundle of the page', () => {
    const check = spawnSync('npm run --silent generate:player -- --check', {
      shell: true,
      encoding: 'utf8',
    });

    expect(check).toMatchObject({ status: 0 });
  });

  it('keeps a configuration value from closing its script element', () => {
    const html = createPlayerHtml({
      iframeApiUrl: 'https://example.com/</script>',
      videoId: 'aB3dE5fG7hI',
      startSeconds: 0,
      playbackRate: 1,
    });

    expect(html.match(/<\/script>/g)).toHaveLength(2);
  });
});
