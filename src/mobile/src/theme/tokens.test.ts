import { describe, expect, it } from 'vitest'
import { PALETTES, TONES } from './tokens.ts'

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

const ROLE_PAIRS = [
  ...['text', 'textMuted', 'primary', 'danger', 'warning'].flatMap((foreground) =>
    ['background', 'surface', 'surfacePressed', 'elevated'].map((background) => [
      foreground,
      background,
    ])
  ),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onInverse', 'inverse'],
  ['inverseAccent', 'inverse'],
]

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, colors) => {
  it('gives text a contrast of at least 4.5', () => {
    const weakPairs = ROLE_PAIRS.filter((roles) => {
      const luminances = roles.map((role) => getLuminance(colors[role]) + 0.05)
      return Math.max(...luminances) / Math.min(...luminances) < 4.5
    })
    expect(weakPairs).toEqual([])
  })
})
