const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

module.exports = function createRequireContext(baseDirectory, relativePath, recursive, pattern) {
  const directory = path.resolve(baseDirectory, relativePath);
  const fileNames = existsSync(directory) ? readdirSync(directory, { recursive }) : [];
  const keys = fileNames.map((fileName) => `./${fileName}`).filter((key) => pattern.test(key));
  return Object.assign((key) => require(path.join(directory, key)), { keys: () => keys });
};
