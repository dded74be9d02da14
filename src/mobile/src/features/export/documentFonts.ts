import type { DocumentFonts } from '@tadween/domain/document/theme.ts'
import { queryOptions } from '@tanstack/react-query'
import type { DocumentService } from '#src/platform/services/documents.ts'

export function createFontsQuery(documents: DocumentService) {
  return queryOptions({
    queryKey: ['documentFonts'],
    queryFn: async (): Promise<DocumentFonts> => {
      const [regular, bold] = await Promise.all([
        documents.readFontBase64('regular'),
        documents.readFontBase64('bold'),
      ])
      return { regular, bold }
    },
    staleTime: Infinity,
    networkMode: 'always',
  })
}
