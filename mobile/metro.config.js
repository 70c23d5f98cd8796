const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const rules = path.resolve(__dirname, '../rules');

config.watchFolders.push(rules);
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name.replace(/^#rules/, rules), platform);

module.exports = config;
