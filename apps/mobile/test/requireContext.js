const fs = require('node:fs');
const path = require('node:path');

/** Implements Metro's `require.context(directory)` for Jest, without subdirectories. */
module.exports = function createRequireContext(baseDirectory, relativeDirectory) {
  const directory = path.resolve(baseDirectory, relativeDirectory);
  const requireFile = (key) => require(path.join(directory, key));
  requireFile.keys = () => fs.readdirSync(directory).map((fileName) => `./${fileName}`);
  return requireFile;
};
