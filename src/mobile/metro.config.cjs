const { getDefaultConfig } = require('expo/metro-config')

const { NODE_ENV, EXPO_PUBLIC_SERVER_URL: serverUrl = '' } = process.env
if (NODE_ENV === 'production' && URL.parse(serverUrl)?.protocol !== 'https:') {
  throw new Error(`A release needs an https:// URL in EXPO_PUBLIC_SERVER_URL, got "${serverUrl}".`)
}

// The URL is inlined into the entry file, whose cached output would otherwise keep an earlier one.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: serverUrl }
