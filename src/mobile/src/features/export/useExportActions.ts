import { createEmailText } from '@tadween/domain/document/email.ts'
import { exportMinutes, type ExportFormat } from '@tadween/domain/document/exportMinutes.ts'
import type { DocumentSource } from '@tadween/domain/document/options.ts'
import { useQueryClient } from '@tanstack/react-query'
import { useApp } from '#src/app/AppContext.ts'
import { getRecordingDirectory } from '#src/features/recordings/audioStorage.ts'
import type { SharedFile } from '#src/platform/services/documents.ts'
import { createFontsQuery } from './documentFonts.ts'

export function useExportActions() {
  const { documents, files, share } = useApp().platform
  const queryClient = useQueryClient()

  async function writeFile(source: DocumentSource, format: ExportFormat): Promise<SharedFile> {
    const fonts = await queryClient.fetchQuery(createFontsQuery(documents))
    const { bytes, fileName, mediaType } = await exportMinutes(source, format, fonts, documents)
    // In the recording's directory, the file is deleted with the recording.
    const path = `${getRecordingDirectory(source.minutes.recordingId)}/minutes.${format}`
    await files.writeBytes(path, bytes)
    return { path, fileName, mediaType }
  }

  return {
    async shareDocument(source: DocumentSource, format: ExportFormat): Promise<void> {
      await share.shareFile(await writeFile(source, format))
    },
    async openEmailDraft(source: DocumentSource, format: ExportFormat): Promise<void> {
      await share.composeEmail({
        ...createEmailText(source),
        attachment: await writeFile(source, format),
      })
    },
  }
}
