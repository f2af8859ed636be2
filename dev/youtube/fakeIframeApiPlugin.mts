import { buildSync } from 'esbuild';
import type { Plugin } from 'vite';

const ENTRY_PATH = 'dev/youtube/iframeApi.ts';
const FILE_NAME = 'fake-iframe-api.js';

/** The player page loads the API as a classic script, which Vite cannot emit. */
export function createFakeIframeApiPlugin(): Plugin {
  const buildScript = () =>
    buildSync({ entryPoints: [ENTRY_PATH], bundle: true, write: false })
      .outputFiles[0]?.text ?? '';

  return {
    name: 'fake-iframe-api',
    configureServer(server) {
      server.middlewares.use(`/${FILE_NAME}`, (_request, response) => {
        response.setHeader('Content-Type', 'text/javascript; charset=utf-8');
        response.end(buildScript());
      });
    },
    generateBundle() {
      this.emitFile({
        type: 'asset',
        fileName: FILE_NAME,
        source: buildScript(),
      });
    },
  };
}
