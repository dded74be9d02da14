import { createId } from '@tadween/domain/ids.ts'
import type { PickerService } from '@tadween/mobile/platform/services/documents.ts'
import { writeBlob } from './files.ts'

const ACCEPTED_TYPES = { audio: 'audio/*,video/*,.amr,.caf,.opus', image: 'image/*' }

function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept })
  input.hidden = true
  document.body.append(input)
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0])
      input.remove()
    }
    input.click()
  })
}

export const picker: PickerService = {
  async pickFile(kind) {
    const file = await chooseFile(ACCEPTED_TYPES[kind])
    if (!file) return null
    const path = `imports/${createId()}`
    await writeBlob(path, file)
    return { path, fileName: file.name }
  },
}
