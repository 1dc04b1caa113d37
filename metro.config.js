const { readdirSync, readFileSync } = require('node:fs');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Babel writes the addresses into the code, so what Metro has cached is stale once they change.
const settingsFiles = readdirSync(__dirname).filter(name => /^\.env(\.|$)/.test(name));
const cacheVersion = JSON.stringify([
  process.env.SAMBUNG_DATASET_URL,
  process.env.SAMBUNG_FEEDBACK_URL,
  ...settingsFiles.map(name => readFileSync(`${__dirname}/${name}`, 'utf8')),
]);

module.exports = mergeConfig(getDefaultConfig(__dirname), { cacheVersion });
