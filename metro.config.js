// The configuration of the production entry. The dev entry uses dev/metro.config.js.
const { getDefaultConfig } = require('expo/metro-config');

// Android and iOS refuse cleartext requests from a release build.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the https:// origin of the API server, got ${apiUrl || 'no value'}. ` +
      'Set it in the environment or in .env. For development, use `npm run dev`.',
  );
}

module.exports = getDefaultConfig(__dirname);
