const { name, slug, version, orientation, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug: `${slug}-dev`,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { lang: 'ja', favicon: '../assets/images/icon.png' },
};
