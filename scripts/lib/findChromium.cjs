const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

/** CHROMIUM_PATH, else the one on PATH. Undefined leaves Playwright to use its own. */
module.exports = function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(delimiter)
      .map(folder => join(folder, 'chromium'))
      .find(existsSync)
  );
};
