const { parseServerUrl } = require('./lib/services/serverUrl');

// The address is not inlined in the bundle, because Metro's cache would keep an earlier build's.
module.exports = function configureApp({ config }) {
  return { ...config, extra: { serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL) } };
};
