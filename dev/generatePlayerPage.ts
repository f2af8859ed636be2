import { readFileSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

const ENTRY_PATH = 'src/features/video/page/main.ts';
const OUTPUT_PATH = 'src/features/video/player/playerPageScript.generated.ts';

const { outputFiles } = buildSync({
  entryPoints: [ENTRY_PATH],
  bundle: true,
  minify: true,
  // The WebViews of the oldest supported systems: Android 7 and iOS 15.
  target: 'es2016',
  write: false,
});
const source = `// Generated from ${ENTRY_PATH} by \`npm run generate:player\`.
export const PLAYER_PAGE_SCRIPT: string = ${JSON.stringify(outputFiles[0]?.text)};
`;

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, source);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== source) {
  console.error(`${OUTPUT_PATH} is stale: run \`npm run generate:player\`.`);
  process.exitCode = 1;
}
