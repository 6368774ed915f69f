/**
 * Runs when the config is evaluated and again when the app starts.
 *
 * @param {string | undefined} value
 * @returns {URL}
 */
exports.parseApiUrl = (value) => {
  if (!value?.startsWith('https://') || !URL.canParse(value)) {
    throw new Error(
      `VITRINE_API_URL must be the server's HTTPS URL, such as https://vitrine.example.com, ` +
        `because requests carry access tokens. Received: ${value}`,
    );
  }
  return new URL(value);
};
