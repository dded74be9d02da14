// Hermes has neither `crypto.getRandomValues`, which uuid needs, nor `Intl.PluralRules`, without
// which i18next drops Arabic's dual and plural forms.
import 'react-native-get-random-values'
import 'intl-pluralrules'
