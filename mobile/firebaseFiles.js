const { existsSync } = require('node:fs');
const path = require('node:path');

const files = { android: './google-services.json', ios: './GoogleService-Info.plist' };

// Firebase's native code fails to build without its service files, so it is linked only with them.
module.exports = Object.values(files).every((file) => existsSync(path.join(__dirname, file)))
  ? files
  : null;
