const { name, slug, version, orientation, userInterfaceStyle } = require('../app.config');

module.exports = { name, slug, version, orientation, userInterfaceStyle };
