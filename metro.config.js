const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

// Metro would otherwise crawl and watch the server's virtual environment and uploads.
const SERVER_DATA_PATTERN = /[/\\]server[/\\](\.venv|uploads)[/\\].*/;

module.exports = mergeConfig(defaultConfig, {
  resolver: {blockList: [SERVER_DATA_PATTERN].concat(defaultConfig.resolver.blockList)},
});
