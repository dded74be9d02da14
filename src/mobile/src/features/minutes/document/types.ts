import type { Language } from '@tadween/domain/language.ts'
import type { Item } from '@tadween/domain/minutes/items.ts'
import type { Section } from '@tadween/domain/templates/types.ts'

/** What a press in the document does. A document without actions is read-only. */
export interface DocumentActions {
  /** Without `item` it adds one. */
  openItem(section: Section, item?: Item): void
  /** `group` is `IDENTITY_GROUP` or the id of a `fields` section. */
  openFields(group: string, focusedKey?: string): void
  setConfirmedEmpty(section: Section, isEmpty: boolean): void
  acceptSuggestion(section: Section, suggestion: Item): void
  dismissSuggestion(section: Section, suggestion: Item): void
}

export interface SectionRowProps {
  section: Section
  /** Of the minutes. The document's visible text is all in this language. */
  language: Language
  actions?: DocumentActions
}
