const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The server's virtual environment holds tens of thousands of files that Metro would otherwise crawl and watch.
config.resolver.blockList = [...config.resolver.blockList, /[\\/]server[\\/]\.venv[\\/]/];

module.exports = config;
