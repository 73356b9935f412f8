/** Android and iOS block cleartext HTTP in a release build. */
const HTTPS_ORIGIN_PATTERN = /^https:\/\/[^\s/?#@]+\/*$/;

/** Throws unless EXPO_PUBLIC_API_URL is an HTTPS origin, with or without a trailing slash. */
function validateApiUrl(environment) {
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';

  if (!HTTPS_ORIGIN_PATTERN.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(
      `Set EXPO_PUBLIC_API_URL in mobile/.env to the server's HTTPS origin, such as https://dueleaf.example.com. Received "${apiUrl}".`,
    );
  }
}

module.exports = { validateApiUrl };
