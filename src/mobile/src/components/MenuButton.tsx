import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { IconButton } from './Button.tsx'
import type { IconName } from './Icon.tsx'
import { ListRow } from './ListRow.tsx'
import { Sheet } from './Sheet.tsx'
import { MODAL_DISMISS_DELAY_MS } from './useCanPresentModal.ts'

export interface MenuItem {
  title: string
  subtitle?: string
  icon: IconName
  isDestructive?: boolean
  isDisabled?: boolean
  onPress: () => unknown
}

/** The overflow button of a header, with its sheet of actions. Items that are `false` are skipped. */
export function MenuButton({ title, items }: { title: string; items: (MenuItem | false)[] }) {
  const { t } = useTranslation()
  const { feedback } = useApp()
  const [isOpen, setIsOpen] = useState(false)
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined)
  useEffect(() => () => clearTimeout(timerRef.current), [])

  function selectItem(item: MenuItem) {
    setIsOpen(false)
    timerRef.current = setTimeout(
      () => Promise.resolve().then(item.onPress).catch(feedback.showError),
      MODAL_DISMISS_DELAY_MS
    )
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)} hasPadding={false}>
          {items.map(
            (item) =>
              item && (
                <ListRow
                  key={item.title}
                  {...item}
                  trailing={null}
                  onPress={() => selectItem(item)}
                />
              )
          )}
        </Sheet>
      )}
    </>
  )
}
