import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button.tsx'
import { Sheet } from './Sheet.tsx'
import { useDiscardGuard } from './useDiscardGuard.ts'

interface FormSheetProps {
  title: string
  hasChanges: boolean
  /** The sheet closes when this resolves, and stays open with an error toast when it rejects. */
  onSave: () => Promise<unknown>
  onClose: () => void
  children: ReactNode
}

/** A sheet with a Save button that asks before it discards changes. */
export function FormSheet({ title, hasChanges, onSave, onClose, children }: FormSheetProps) {
  const { t } = useTranslation()
  const guardDiscard = useDiscardGuard(hasChanges)

  async function saveAndClose() {
    if (hasChanges) await onSave()
    onClose()
  }

  return (
    <Sheet
      title={title}
      onClose={() => guardDiscard(onClose)}
      footer={<Button label={t('common.save')} onPress={saveAndClose} />}
    >
      {children}
    </Sheet>
  )
}
