import { buildDocument } from '@tadween/domain/document/buildDocument.ts'
import { PREVIEW_WIDTH_PX, renderPreviewHtml } from '@tadween/domain/document/html/renderHtml.ts'
import type { DocumentSource } from '@tadween/domain/document/options.ts'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { QueryView } from '#src/components/StateViews.tsx'
import { createStylesHook } from '#src/theme/theme.ts'
import { RADII } from '#src/theme/tokens.ts'
import { createFontsQuery } from './documentFonts.ts'

/** The document as a sheet of paper that fills its parent and scrolls. Pass stable objects. */
export function MinutesPreview({
  template,
  minutes,
  branding,
  meetingTitle,
  options,
  style,
}: DocumentSource & { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation()
  const { documents } = useApp().platform
  const styles = useStyles()
  const fontsQuery = useQuery(createFontsQuery(documents))
  const fonts = fontsQuery.data
  const html = useMemo(
    () =>
      fonts
        ? renderPreviewHtml(
            buildDocument({ template, minutes, branding, meetingTitle, options }),
            fonts
          )
        : '',
    [template, minutes, branding, meetingTitle, options, fonts]
  )
  return (
    <View style={[styles.sheet, style]}>
      <QueryView query={fontsQuery}>
        {() => (
          <documents.Preview
            html={html}
            contentWidthPx={PREVIEW_WIDTH_PX}
            accessibilityLabel={t('export.preview')}
          />
        )}
      </QueryView>
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.sm,
  },
}))
