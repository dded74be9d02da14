import type { Block, Row, Table } from '../model.ts'
import { keepsWithNext, renderBlocks, type HtmlContext } from './renderBlocks.ts'

export type PrintEngine = 'chromium' | 'webkit'

/** Two groups fill a page, so a group that moves to the next page leaves under half of one empty. */
const MAX_GROUP_HEIGHT_PT = 280

function splitTable(table: Table): Table[] {
  if (table.isUnsplit) return [table]
  const groups: Row[][] = []
  let groupHeightPt = Infinity
  for (const row of table.rows) {
    if (groupHeightPt + row.estimatedHeightPt > MAX_GROUP_HEIGHT_PT) {
      groups.push([])
      groupHeightPt = 0
    }
    groups[groups.length - 1]?.push(row)
    groupHeightPt += row.estimatedHeightPt
  }
  return groups.map((rows, index) => ({
    ...table,
    rows,
    keepsWithNext: table.keepsWithNext && index === groups.length - 1,
  }))
}

/** Groups each block that keeps with the next with the blocks that it is tied to. */
function listChains(
  blocks: Block[],
  context: HtmlContext,
  isStandalone: (block: Block) => boolean
): Block[][] {
  const chains: Block[][] = []
  let isChainOpen = false
  for (const block of blocks) {
    if (!isChainOpen || isStandalone(block)) chains.push([])
    chains[chains.length - 1]?.push(block)
    isChainOpen = keepsWithNext(block, context) && !isStandalone(block)
  }
  return chains
}

/**
 * Wraps chains of blocks that belong on one page, since Chromium can ignore `break-after` between
 * tables and WebKit always does. WebKit also repeats no table header, so its long tables are split.
 */
export function renderPagedBlocks(
  blocks: Block[],
  context: HtmlContext,
  printEngine: PrintEngine
): string {
  const isWebKit = printEngine === 'webkit'
  const isStandalone = (block: Block) => !isWebKit && block.kind === 'table' && !block.isUnsplit
  const pieces = blocks.flatMap<Block>((block) =>
    isWebKit && block.kind === 'table' ? splitTable(block) : block
  )
  return listChains(pieces, context, isStandalone)
    .map((chain) => {
      const html = renderBlocks(chain, context)
      const hasTable = chain.some((block) => block.kind === 'table' && !isStandalone(block))
      return hasTable || (isWebKit && chain.length > 1)
        ? `<div class="unsplit">${html}</div>`
        : html
    })
    .join('\n')
}
