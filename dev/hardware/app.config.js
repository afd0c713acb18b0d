const devConfig = require("../app.config");

module.exports = { ...devConfig, platforms: ["ios", "android"] };
