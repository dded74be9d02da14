import { strFromU8, unzipSync } from 'fflate'
import { SaxesParser } from 'saxes'

export interface XmlElement {
  name: string
  attributes: Record<string, string>
  children: XmlElement[]
  /** The text of the element and its descendants, without directional marks. */
  text: string
}

function parseXml(xml: string): XmlElement {
  const root: XmlElement = { name: '', attributes: {}, children: [], text: '' }
  const openElements = [root]
  const parser = new SaxesParser<{ xmlns: false }>()
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, children: [], text: '' }
    openElements.at(-1)?.children.push(element)
    openElements.push(element)
  })
  parser.on('closetag', () => openElements.pop())
  parser.on('text', (text) => {
    for (const element of openElements) element.text += text.replace(/[\u200E\u200F]/g, '')
  })
  parser.write(xml).close()
  return root
}

export function findElements(parent: XmlElement | undefined, name: string): XmlElement[] {
  return (parent?.children ?? []).flatMap((child) =>
    child.name === name ? child : findElements(child, name)
  )
}

/** The text of each cell, by row. */
export function readTableText(table: XmlElement | undefined): string[][] {
  return findElements(table, 'w:tr').map((row) =>
    findElements(row, 'w:tc').map((cell) => cell.text)
  )
}

/** Throws when any XML part is not well-formed. */
export function readDocx(bytes: Uint8Array) {
  const files = Object.entries(unzipSync(bytes))
  const parts = Object.fromEntries(
    files
      .filter(([path]) => /\.(xml|rels)$/.test(path))
      .map(([path, content]) => [path, parseXml(strFromU8(content))])
  )
  return {
    parts,
    body: parts['word/document.xml'],
    header: parts['word/header1.xml'],
    footer: parts['word/footer1.xml'],
    images: files.filter(([path]) => path.startsWith('word/media/')).map(([, content]) => content),
  }
}
