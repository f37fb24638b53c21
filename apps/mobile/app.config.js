const { parseServerUrl } = require('./lib/services/serverUrl');

module.exports = function configureApp({ config }) {
  // Stops a build that would produce an app with no usable server.
  parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);
  return config;
};
