const path = require('node:path');

const { createMetroConfig } = require('../../metro.base');

const config = createMetroConfig(__dirname);
config.watchFolders = ['src', 'dev', 'assets', 'node_modules'].map((directory) =>
  path.resolve(__dirname, '../..', directory),
);

module.exports = config;
