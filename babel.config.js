const path = require('node:path');

/** These render on every point, so the React Compiler memoises them. The other screens render too rarely to gain. */
const COMPILED_DIRECTORIES = ['src/features/liveScoring', 'src/components/court', 'src/liveMatch'];

module.exports = {
  presets: ['babel-preset-expo'],
  // Listed here, not enabled in each app.config.ts, so that the phone, the watch, dev/ and Jest compile alike.
  plugins: [['react-compiler', { sources: COMPILED_DIRECTORIES.map((directory) => path.join(__dirname, directory)) }]],
  // Bundles only the Paper components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
