const { getDefaultConfig } = require('expo/metro-config');

const { validateApiUrl } = require('./config/validateApiUrl');

// Not in app.config.ts, which `expo export` evaluates before it sets NODE_ENV and loads `.env`.
if (process.env.NODE_ENV === 'production') {
  validateApiUrl(process.env);
}

module.exports = getDefaultConfig(__dirname);
