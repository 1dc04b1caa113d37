const runtime = require('@babel/runtime/package.json');

module.exports = {
  // Told the runtime's version, Babel imports its helpers where it would copy them into each file.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtime.version }]],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // Given other files, the plugin would also inline each process.env.X that .env names.
      test: './src/platform/addresses.ts',
      plugins: [
        [
          'module:react-native-dotenv',
          { allowlist: ['SAMBUNG_DATASET_URL', 'SAMBUNG_FEEDBACK_URL'], quiet: true },
        ],
      ],
    },
  ],
};
