const path = require('node:path');

/** Makes `require` of an audio file return its name, so that a test can tell which file plays. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = '${path.basename(filePath)}';` }),
};
