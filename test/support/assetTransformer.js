/** Jest transformer: an imported asset evaluates to its absolute path, so Skia reads real bytes. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
