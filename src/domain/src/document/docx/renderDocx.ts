import { toByteArray } from 'base64-js'
import {
  Document,
  Footer,
  Header,
  Packer,
  type IPropertiesOptions,
  type ParagraphChild,
} from 'docx'
import { TextWatermark } from 'docx/watermarks'
import { createParagraph } from '../content/paragraphs.ts'
import {
  EDGE_MARGIN_PT,
  PAGE_HEIGHT_PT,
  PAGE_WIDTH_PT,
  SIDE_MARGIN_PT,
  type Block,
  type MinutesDocument,
} from '../model.ts'
import { FONT_FAMILY, type DocumentFonts } from '../theme.ts'
import { renderBlocks, renderParagraph } from './blocks.ts'
import { createNumbering } from './numbering.ts'
import { createStyles, toTwips } from './styles.ts'

type FontData = NonNullable<IPropertiesOptions['fonts']>[number]['data']

/** `docx` declares a Node `Buffer` here but calls only `Uint8Array` methods. */
function decodeFont(base64: string): FontData {
  return toByteArray(base64) as FontData
}

export async function renderDocx(
  document: MinutesDocument,
  fonts: DocumentFonts
): Promise<Uint8Array> {
  /** Word needs a paragraph at the end of the body, the header and the footer. */
  function renderStory(blocks: Block[], finalChildren?: ParagraphChild[]) {
    return [
      ...renderBlocks(blocks, document),
      renderParagraph(createParagraph('spacer'), document, finalChildren),
    ]
  }

  // A watermark is WordArt, which is safest in a font that is installed.
  const watermarks = document.watermark
    ? [
        new TextWatermark({
          text: document.watermark,
          font: 'Times New Roman',
          opacity: 0.25,
          width: 280,
          height: document.language === 'ar' ? 120 : 90,
          rotation: -35,
        }),
      ]
    : []
  const file = new Document({
    title: document.title,
    creator: document.author,
    lastModifiedBy: document.author,
    fonts: [{ name: FONT_FAMILY, data: decodeFont(fonts.regular), bold: decodeFont(fonts.bold) }],
    styles: createStyles(document),
    numbering: createNumbering(document),
    sections: [
      {
        properties: {
          bidirectional: document.language === 'ar' || undefined,
          page: {
            size: { width: toTwips(PAGE_WIDTH_PT), height: toTwips(PAGE_HEIGHT_PT) },
            margin: {
              top: toTwips(document.topMarginPt),
              bottom: toTwips(document.bottomMarginPt),
              left: toTwips(SIDE_MARGIN_PT),
              right: toTwips(SIDE_MARGIN_PT),
              header: toTwips(EDGE_MARGIN_PT),
              footer: toTwips(EDGE_MARGIN_PT),
            },
          },
        },
        headers: { default: new Header({ children: renderStory(document.header, watermarks) }) },
        footers: { default: new Footer({ children: renderStory(document.footer) }) },
        children: renderStory(document.body),
      },
    ],
  })
  return new Uint8Array(await Packer.toArrayBuffer(file))
}
