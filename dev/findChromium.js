const {existsSync} = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** @returns {string} `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap(directory =>
    EXECUTABLE_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

module.exports = {findChromium};
