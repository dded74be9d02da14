import { createItem } from '@tadween/domain/minutes/edits.ts'
import type { Item } from '@tadween/domain/minutes/items.ts'
import type { Section } from '@tadween/domain/templates/types.ts'
import type { MinutesView } from '../useMinutesView.ts'
import { FieldsSheet, type FieldsTarget } from './FieldsSheet.tsx'
import { ItemSheet } from './ItemSheet.tsx'
import type { ItemTarget } from './useItemForm.ts'

export type EditTarget = ItemTarget | FieldsTarget

/** The target that adds content to `section`, from the quote `suggestion` when that is given. */
export function createEmptyTarget(section: Section, suggestion?: Item): EditTarget {
  if (section.kind === 'fields') return { group: section.id, suggestion }
  const item = { ...createItem(section), sourceRange: suggestion?.sourceRange }
  return { section, item, isNew: true, suggestion }
}

interface TargetSheetProps {
  view: MinutesView
  target: EditTarget | null
  onChangeTarget: (target: EditTarget | null) => void
}

export function TargetSheet({ view, target, onChangeTarget }: TargetSheetProps) {
  if (!target || view.minutes.approvalStatus === 'approved') return null
  const onClose = () => onChangeTarget(null)
  if ('group' in target) return <FieldsSheet {...target} view={view} onClose={onClose} />
  return (
    <ItemSheet
      key={target.item.id}
      target={target}
      view={view}
      onAddAnother={() => onChangeTarget(createEmptyTarget(target.section, target.suggestion))}
      onClose={onClose}
    />
  )
}
