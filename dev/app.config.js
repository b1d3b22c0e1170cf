/** The dev project runs in Expo Go and in a browser; app/app.config.js describes the store build. */
module.exports = {
  name: "Stringline (dev)",
  slug: "stringline-dev",
  scheme: "stringline",
  orientation: "portrait",
  userInterfaceStyle: "light",
  platforms: ["ios", "android", "web"],
  web: { output: "single" },
};
