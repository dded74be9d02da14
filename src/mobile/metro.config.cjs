const { getDefaultConfig } = require('expo/metro-config')

const { NODE_ENV, EXPO_PUBLIC_SERVER_URL: serverUrl = '' } = process.env
if (NODE_ENV === 'production' && URL.parse(serverUrl)?.protocol !== 'https:') {
  throw new Error(`A release needs an https:// URL in EXPO_PUBLIC_SERVER_URL, got "${serverUrl}".`)
}

module.exports = getDefaultConfig(__dirname)
