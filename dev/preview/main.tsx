import { getDefaultSettings } from '@tadween/domain/records/settings.ts'
import logoUrl from '@tadween/mobile/assets/icon.svg'
import { createRoot } from 'react-dom/client'
import { Notice } from './controls/Notice.tsx'
import { applyDocumentLanguage } from './documentLanguage.ts'

const MIN_WORKBENCH_WIDTH_PX = 820
const STORAGE_LOCK_NAME = 'storage'
const SECOND_TAB_DELAY_MS = 1000

const root = createRoot(document.getElementById('root')!)

/** SQLite in OPFS allows one connection. The lock is held until the page closes. */
function acquireStorageLock(): Promise<void> {
  const timerId = setTimeout(() => root.render(<Notice textKey="secondTab" />), SECOND_TAB_DELAY_MS)
  return new Promise((resolve) => {
    void navigator.locks.request(STORAGE_LOCK_NAME, () => {
      clearTimeout(timerId)
      resolve()
      return new Promise(() => {})
    })
  })
}

async function renderPage() {
  document.querySelector('link[rel=icon]')?.setAttribute('href', logoUrl)
  const isTopWindow = window === parent
  if (isTopWindow) applyDocumentLanguage(getDefaultSettings(navigator.language).uiLanguage)
  if (!isSecureContext) {
    root.render(<Notice textKey="insecureContext" />)
  } else if (isTopWindow && innerWidth >= MIN_WORKBENCH_WIDTH_PX) {
    const { Workbench } = await import('./panel/Workbench.tsx')
    root.render(<Workbench />)
  } else {
    await acquireStorageLock()
    const { launchApp } = await import('./launchApp.tsx')
    await launchApp(root)
  }
}

void renderPage()
