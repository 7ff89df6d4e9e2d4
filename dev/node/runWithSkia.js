/**
 * Runs a script that imports the app's modules, with Skia on CanvasKit.
 * Usage: node dev/node/runWithSkia.js <script> [arguments]. The script exports `main(args)`.
 */
const path = require('node:path');

require('@babel/register')({ extensions: ['.js'] });
const { enableAssetPaths, initializeCanvasKit } = require('./initializeCanvasKit');

const SKIA_PACKAGE = '@shopify/react-native-skia';

async function registerSkia() {
  globalThis.CanvasKit = await initializeCanvasKit();
  const Skia = require(`${SKIA_PACKAGE}/lib/commonjs/skia/web`).JsiSkApi(globalThis.CanvasKit);
  enableAssetPaths(Skia);
  // The package's entry point needs React Native, so its imperative API is registered directly.
  require.cache[require.resolve(SKIA_PACKAGE)] = {
    loaded: true,
    exports: {
      ...require(`${SKIA_PACKAGE}/lib/commonjs/skia/types`),
      Skia,
      loadData: async (filePath, decodeData) => decodeData(await Skia.Data.fromURI(filePath)),
    },
  };
  for (const extension of ['.png', '.ttf']) {
    require.extensions[extension] = (assetModule, filePath) => {
      assetModule.exports = filePath;
    };
  }
}

const [scriptPath, ...scriptArguments] = process.argv.slice(2);
registerSkia().then(() => require(path.resolve(scriptPath)).main(scriptArguments));
