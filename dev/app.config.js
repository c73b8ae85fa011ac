const { expo } = require('../app.json');
const { API_PORT } = require('./apiPort');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  extra: { apiPort: API_PORT },
};
