import { loadSamples } from '../seeding/loadSamples.ts'
import { clearKeyValueStore } from '../services/keyValueStore.ts'
import { DATABASE_DIRECTORY, DOCUMENTS_DIRECTORY, removeRootDirectory } from '../storage/opfs.ts'
import { deviceStore, FRESH_INSTALL_STATE } from './deviceState.ts'

const TASK_KEY = 'launchTask'

async function removeAppData() {
  await removeRootDirectory(DATABASE_DIRECTORY)
  await removeRootDirectory(DOCUMENTS_DIRECTORY)
  clearKeyValueStore('settings')
  deviceStore.setState(FRESH_INSTALL_STATE)
}

/** Each needs the app's storage to itself, so it runs after a reload, before the app mounts. */
const LAUNCH_TASKS = {
  loadSamples,
  /** iOS keeps the keychain through a reinstall; Android does not. */
  reinstallKeepingKeychain: removeAppData,
  async reinstall() {
    await removeAppData()
    clearKeyValueStore('keychain')
  },
}

export type LaunchTaskName = keyof typeof LAUNCH_TASKS

export function relaunchWithTask(taskName: LaunchTaskName): void {
  sessionStorage.setItem(TASK_KEY, taskName)
  location.replace('/')
}

export function takeLaunchTask(): (() => Promise<void>) | null {
  const taskName = sessionStorage.getItem(TASK_KEY) as LaunchTaskName | null
  sessionStorage.removeItem(TASK_KEY)
  return taskName && LAUNCH_TASKS[taskName]
}
