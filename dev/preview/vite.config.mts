import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import { createFakeIframeApiPlugin } from '../youtube/fakeIframeApiPlugin.mts';

const WORKLET_SOURCE =
  /(\/src\/(components|features)|\/node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist))\/.*\.[jt]sx?$/;
const WORKLET_MARKER =
  /worklet|useAnimated|useDerivedValue|useFrameCallback|Gesture|with(Timing|Spring|Decay)|runOnUI|scheduleOnUI/;

/** Runs the Babel plugin that Metro runs. Without it, swipe and drag fail silently. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_SOURCE, code: WORKLET_MARKER },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  };
  const extensions = [...EXTENSIONS.map(name => `.web${name}`), ...EXTENSIONS];
  return {
    plugins: [workletsPlugin, createFakeIframeApiPlugin()],
    define,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        moduleTypes: MODULE_TYPES,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: {
      proxy: {
        '/api': {
          target: `http://127.0.0.1:${process.env.API_PORT ?? 8787}`,
          rewrite: path => path.slice('/api'.length),
        },
      },
    },
  };
});
