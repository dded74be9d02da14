import type { Branding } from '@tadween/domain/records/branding.ts'
import { createStore } from 'zustand'
import type { AppCore } from '#src/app/core.ts'
import { updateBranding } from './repository.ts'

/** The record holds the logo, so it is too large to write on every keystroke. */
const TYPING_DELAY_MS = 300

export type BrandingDraft = ReturnType<typeof createBrandingDraft>

/** Holds the screen's edits over the stored record, and saves only the fields that changed. */
export function createBrandingDraft({
  database,
  feedback,
}: Pick<AppCore, 'database' | 'feedback'>) {
  const store = createStore<{ edits: Partial<Branding>; hasSaveFailed: boolean }>(() => ({
    edits: {},
    hasSaveFailed: false,
  }))
  const unsavedKeys = new Set<string>()
  let saveTimer: ReturnType<typeof setTimeout> | undefined

  async function saveEdits(): Promise<void> {
    clearTimeout(saveTimer)
    const entries = Object.entries(store.getState().edits).filter(([key]) =>
      unsavedKeys.delete(key)
    )
    if (entries.length === 0) return
    try {
      await database.write((scope) => updateBranding(scope, Object.fromEntries(entries)))
      store.setState({ hasSaveFailed: false })
    } catch (error) {
      for (const [key] of entries) unsavedKeys.add(key)
      store.setState({ hasSaveFailed: true })
      feedback.showError(error)
    }
  }

  function applyTypedEdit(edit: Partial<Branding>): void {
    for (const key of Object.keys(edit)) unsavedKeys.add(key)
    store.setState(({ edits }) => ({ edits: { ...edits, ...edit } }))
    clearTimeout(saveTimer)
    saveTimer = setTimeout(saveEdits, TYPING_DELAY_MS)
  }

  function applyEdit(edit: Partial<Branding>): void {
    applyTypedEdit(edit)
    void saveEdits()
  }

  return { store, applyEdit, applyTypedEdit, saveEdits }
}

export interface BrandingFieldsProps {
  branding: Branding
  draft: BrandingDraft
}
