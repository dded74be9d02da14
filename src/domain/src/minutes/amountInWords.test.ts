import { expect, it } from 'vitest'
import { formatAmountInWords } from './amountInWords.ts'

it.each([
  ['1 SAR', 'ريال سعودي واحد'],
  ['2 SAR', 'ريالان سعوديان'],
  ['10 SAR', 'عشرة ريالات سعودية'],
  ['11 SAR', 'أحد عشر ريالًا سعوديًا'],
  ['103 SAR', 'مائة وثلاثة ريالات سعودية'],
  ['200 SAR', 'مائتا ريال سعودي'],
  ['2000 SAR', 'ألفا ريال سعودي'],
  ['2500 SAR', 'ألفان وخمسمائة ريال سعودي'],
  ['200000 SAR', 'مائتا ألف ريال سعودي'],
  ['201000 SAR', 'مائتا ألف وألف ريال سعودي'],
  ['105000 SAR', 'مائة وخمسة آلاف ريال سعودي'],
  ['1250000 SAR', 'مليون ومائتان وخمسون ألف ريال سعودي'],
  ['45321 AED', 'خمسة وأربعون ألفًا وثلاثمائة وواحد وعشرون درهمًا إماراتيًا'],
  ['3.28 SAR', 'ثلاثة ريالات سعودية وثمانٍ وعشرون هللة'],
  ['0.13 SAR', 'ثلاث عشرة هللة'],
  ['7.25 KWD', 'سبعة دنانير كويتية ومائتان وخمسون فلسًا'],
  ['12000', 'اثنا عشر ألفًا'],
])('spells %s in Arabic', (value, expected) => {
  expect(formatAmountInWords(value, 'ar')).toBe(`فقط ${expected} لا غير`)
})

it.each([
  ['1250000 SAR', 'One million two hundred and fifty thousand Saudi riyals only'],
  ['1.01 USD', 'One US dollar and one cent only'],
  ['40 CHF', 'Forty CHF only'],
])('spells %s in English', (value, expected) => {
  expect(formatAmountInWords(value, 'en')).toBe(expected)
})

it.each(['', 'many', '-5 SAR', '1.005 SAR', '1.5'])('does not spell %j', (value) => {
  expect(formatAmountInWords(value, 'ar')).toBeNull()
})
