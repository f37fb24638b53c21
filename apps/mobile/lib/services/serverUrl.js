const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/;

/**
 * Validates the address of the production server.
 * @param {string | undefined} url The value of `EXPO_PUBLIC_SERVER_URL`.
 * @returns {string} The address without a trailing slash.
 */
function parseServerUrl(url) {
  if (!HTTPS_URL_PATTERN.test(url ?? '')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL (${url}) must be an https:// address`);
  }
  return url.replace(/\/+$/, '');
}

// CommonJS, because app.config.js requires it.
module.exports = { parseServerUrl };
