import type { ShareService } from '@tadween/mobile/platform/services/documents.ts'
import { callDevEndpoint } from '../devClient.ts'
import { downloadFile } from '../downloadFile.ts'
import { openFile } from '../storage/opfs.ts'

export const share: ShareService = {
  async shareFile({ path, fileName, mediaType }) {
    // Copied, since the caller may replace the file while the browser is still saving it.
    const copy = await new Response((await openFile(path)).stream()).blob()
    downloadFile(copy, fileName, mediaType)
  },
  shareText: async ({ subject, text }) => downloadFile(text, `${subject}.txt`, 'text/plain'),
  async composeEmail({ subject, body, attachment: { path, fileName, mediaType } }) {
    const form = new FormData()
    form.set('subject', subject)
    form.set('body', body)
    form.set('attachment', new File([await openFile(path)], fileName, { type: mediaType }))
    const response = await callDevEndpoint('mail-draft', form)
    downloadFile(await response.blob(), fileName.replace(/(\.\w+)?$/, '.eml'), 'message/rfc822')
  },
}
