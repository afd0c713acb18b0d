const releaseConfig = require("../app.config");

module.exports = { ...releaseConfig, platforms: [...releaseConfig.platforms, "web"] };
