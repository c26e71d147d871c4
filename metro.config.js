const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // The server's virtual environment has tens of thousands of files that Metro must not watch.
    blockList: [/[/\\]server[/\\]\.venv[/\\].*/, /[/\\]e2e[/\\]output[/\\].*/],
  },
});
