import type { Branding } from '@tadween/domain/records/branding.ts'
import { getTemplate } from '@tadween/domain/templates/catalogue.ts'
import { createSampleMinutes } from '@tadween/domain/templates/samples/createSample.ts'
import { detectTextDirection } from '@tadween/domain/text/direction.ts'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Banner } from '#src/components/Banner.tsx'
import { ScrollContent } from '#src/components/Screen.tsx'
import { MinutesPreview } from '#src/features/export/MinutesPreview.tsx'
import { useSetting } from '#src/features/settings/useSetting.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { createStylesHook } from '#src/theme/theme.ts'
import { SPACING } from '#src/theme/tokens.ts'
import { createBrandingDraft } from './brandingDraft.ts'
import { ConventionRows } from './ConventionRows.tsx'
import { LetterheadFields } from './LetterheadFields.tsx'
import { LogoCard } from './LogoCard.tsx'
import { SignatureFields } from './SignatureFields.tsx'

const PREVIEW_OPTIONS = { hasDraftMark: false }

interface BrandingEditorProps {
  storedBranding: Branding
  templateId?: string
}

export function BrandingEditor({ storedBranding, templateId }: BrandingEditorProps) {
  const { t } = useTranslation()
  const app = useApp()
  const styles = useStyles()
  const [draft] = useState(() => createBrandingDraft(app))
  const { edits, hasSaveFailed } = useStore(draft.store)
  const fieldProps = { branding: { ...storedBranding, ...edits }, draft }

  useEffect(() => {
    const unsubscribe = app.platform.device.subscribeToForeground(draft.saveEdits)
    return () => {
      unsubscribe()
      void draft.saveEdits()
    }
  }, [app, draft])

  const interfaceLanguage = useLanguage()
  const nameDirection = detectTextDirection(storedBranding.letterheadLines[0] ?? '')
  const language = nameDirection
    ? ({ rtl: 'ar', ltr: 'en' } as const)[nameDirection]
    : interfaceLanguage
  const defaultTemplateId = useSetting('defaultTemplateId')
  const template = getTemplate(templateId ?? defaultTemplateId)
  const sample = useMemo(() => {
    // Hiding the sections brings the letterhead and the signatures into one view.
    const sections = template.sections.map((section) => ({ ...section, isHidden: true }))
    return {
      template: { ...template, sections },
      minutes: createSampleMinutes(template.id, language),
    }
  }, [template, language])

  return (
    <>
      <View style={styles.previewPane}>
        <MinutesPreview {...sample} branding={storedBranding} options={PREVIEW_OPTIONS} />
        {hasSaveFailed ? (
          <Banner
            tone="warning"
            icon="triangle-alert"
            message={t('branding.saveFailed')}
            action={{ label: t('common.retry'), onPress: draft.saveEdits }}
          />
        ) : (
          <AppText variant="small" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
            {t('branding.previewCaption')}
          </AppText>
        )}
      </View>
      <ScrollContent style={styles.form} contentContainerStyle={styles.formContent}>
        <LogoCard {...fieldProps} />
        <LetterheadFields {...fieldProps} />
        <SignatureFields {...fieldProps} template={template} documentLanguage={language} />
        <ConventionRows {...fieldProps} />
      </ScrollContent>
    </>
  )
}

const useStyles = createStylesHook((colors) => ({
  previewPane: {
    flex: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  form: { flexGrow: 2.2, flexBasis: 0 },
  formContent: { paddingTop: SPACING.lg, gap: SPACING.xl },
}))
