const { name, slug, version } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  platforms: ['web'],
  web: { output: 'single' },
  // scripts/startDevServer.js listens here.
  extra: { cloudScanEndpoint: 'http://127.0.0.1:8787/scan' },
};
