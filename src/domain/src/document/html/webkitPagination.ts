import type { Block, Row, Table } from '../model.ts'
import { keepsWithNext, renderBlocks, type HtmlContext } from './renderBlocks.ts'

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

/**
 * WebKit repeats no table header and honours page-break rules only on blocks. So a long table
 * becomes several, and each heading shares an unsplit block with what follows it.
 */
export function renderBlocksForWebKit(blocks: Block[], context: HtmlContext): string {
  const groups: Block[][] = [[]]
  for (const block of blocks.flatMap<Block>((item) =>
    item.kind === 'table' ? splitTable(item) : item
  )) {
    groups[groups.length - 1]?.push(block)
    if (!keepsWithNext(block, context)) groups.push([])
  }
  return groups
    .map((group) => {
      const html = renderBlocks(group, context)
      return group.length > 1 || group[0]?.kind === 'table'
        ? `<div class="unsplit">${html}</div>`
        : html
    })
    .join('\n')
}
