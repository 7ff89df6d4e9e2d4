/** Copies CanvasKit into dev/public/, which the dev server serves to the browser preview. */
const { cpSync } = require('node:fs');
const path = require('node:path');

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  const sourcePath = require.resolve(`canvaskit-wasm/bin/full/${fileName}`);
  cpSync(sourcePath, path.join(__dirname, 'public', fileName));
}
