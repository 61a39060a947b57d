const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro would otherwise crawl and watch the server's virtual environment and media files.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/](\.venv|var)[\\/]/].flat();

module.exports = config;
