import { PLAYER_PAGE_SCRIPT } from './playerPageScript.generated';
import type { PlayerConfig } from './protocol';

export function createPlayerHtml(config: PlayerConfig): string {
  // Escaping `<` keeps a value from closing the script element.
  const configJson = JSON.stringify(config).replace(/</g, '\\u003c');
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<title>Video player</title>
<style>html, body, #player { display: block; width: 100%; height: 100%; margin: 0; overflow: hidden; background: #000; }</style>
</head>
<body>
<div id="player"></div>
<script>window.playerConfig = ${configJson};</script>
<script>${PLAYER_PAGE_SCRIPT}</script>
</body>
</html>`;
}
