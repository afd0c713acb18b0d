const releaseConfig = require("../app.config");

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, "web"],
  extra: {
    ...releaseConfig.extra,
    termsUrl: "https://slipline.example/terms",
    privacyUrl: "https://slipline.example/privacy",
  },
};
