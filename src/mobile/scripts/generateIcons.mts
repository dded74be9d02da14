import { Resvg } from '@resvg/resvg-js'
import { DOMParser } from '@xmldom/xmldom'
import { readFileSync, writeFileSync } from 'node:fs'
import { PNG } from 'pngjs'

const VIEWPORT_SIZE = 100
const PNG_COLOR_TYPE_RGB = 2

const icon = readFileSync('assets/icon.svg', 'utf8')
const mark = new DOMParser().parseFromString(icon, 'text/xml').getElementsByTagName('path')[0]
if (!mark) throw new Error('assets/icon.svg has no <path> element.')

const renderVectorDrawable = (sizeDp: number, scale: number) =>
  `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${sizeDp}dp"
  android:height="${sizeDp}dp"
  android:viewportWidth="${VIEWPORT_SIZE}"
  android:viewportHeight="${VIEWPORT_SIZE}">
  <group android:pivotX="50" android:pivotY="50" android:scaleX="${scale}" android:scaleY="${scale}">
    <path
      android:pathData="${mark.getAttribute('d')}"
      android:strokeWidth="${mark.getAttribute('stroke-width')}"
      android:strokeColor="${mark.getAttribute('stroke')}"
      android:strokeLineCap="round" />
  </group>
</vector>
`

const drawableDirectory = 'android/app/src/main/res/drawable'
writeFileSync(`${drawableDirectory}/ic_mark.xml`, renderVectorDrawable(24, 1.4))
// A launcher shows the middle 72 dp of an adaptive icon's 108.
writeFileSync(`${drawableDirectory}/ic_launcher_foreground.xml`, renderVectorDrawable(108, 0.67))

writeFileSync(
  'ios/Shared/Brand.xcassets/Mark.imageset/mark.svg',
  icon.replace(/ *<rect .*\n/, '').replace('viewBox', 'width="200" height="200" viewBox')
)
// App Store Connect refuses an icon with an alpha channel.
const image = new Resvg(icon, { fitTo: { mode: 'width', value: 1024 } }).render()
writeFileSync(
  'ios/Tadween/Images.xcassets/AppIcon.appiconset/icon.png',
  PNG.sync.write(PNG.sync.read(image.asPng()), { colorType: PNG_COLOR_TYPE_RGB })
)
