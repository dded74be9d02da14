import { WORDING } from '@tadween/domain/document/wording.ts'
import { languageSchema, type Language } from '@tadween/domain/language.ts'
import { isCustomSection, type Section, type Template } from '@tadween/domain/templates/types.ts'
import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Banner } from '#src/components/Banner.tsx'
import { Button } from '#src/components/Button.tsx'
import { RowGroup } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { SegmentedControl } from '#src/components/SegmentedControl.tsx'
import { Sheet } from '#src/components/Sheet.tsx'
import { Column } from '#src/components/Stack.tsx'
import { QueryView } from '#src/components/StateViews.tsx'
import { MinutesPreview } from '#src/features/export/MinutesPreview.tsx'
import { listLanguageOptions } from '#src/i18n/languageOptions.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { SPACING } from '#src/theme/tokens.ts'

const SAMPLE_OPTIONS = { hasDraftMark: false }

/** The samples are large, so they load only when a preview opens. */
async function loadSample(templateId: string, language: Language) {
  const samples = await import('@tadween/domain/templates/samples/createSample.ts')
  return {
    minutes: samples.createSampleMinutes(templateId, language),
    branding: samples.createSampleBranding(templateId, language),
  }
}

function SamplePage({ template, language }: { template: Template; language: Language }) {
  const { t } = useTranslation()
  const query = useQuery({
    queryKey: ['templateSample', template.id, language],
    queryFn: () => loadSample(template.id, language),
    staleTime: Infinity,
  })
  return (
    <>
      <QueryView query={query}>
        {(sample) => <MinutesPreview template={template} options={SAMPLE_OPTIONS} {...sample} />}
      </QueryView>
      <AppText variant="caption" color="textMuted" align="center">
        {t('templates.sampleNotice')}
      </AppText>
    </>
  )
}

function SectionList({ template }: { template: Template }) {
  const { t } = useTranslation()
  const language = useLanguage()

  function getNote(section: Section): string | undefined {
    if (isCustomSection(section) && section.isPrivate) return t('minutes.private')
    if (section.isHidden) return t('minutes.hidden')
    return section.isRequired ? t('templates.required') : undefined
  }

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.sections}>
      <AppText color="textMuted">{template.description[language]}</AppText>
      <RowGroup>
        {template.sections.map((section) => (
          <ListRow
            key={section.id}
            title={section.heading[language]}
            subtitle={
              'columns' in section
                ? section.columns.map(({ label }) => label[language]).join(WORDING.comma[language])
                : undefined
            }
            value={getNote(section)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  )
}

interface TemplateSheetProps {
  template: Template
  initialLanguage: Language
  /** The minutes are approved, so the template can be viewed but not chosen. */
  isLocked: boolean
  onUse: () => unknown
  onClose: () => void
}

export function TemplateSheet({
  template,
  initialLanguage,
  isLocked,
  onUse,
  onClose,
}: TemplateSheetProps) {
  const { t } = useTranslation()
  const { height } = useWindowDimensions()
  const [tab, setTab] = useState<Language | 'sections'>(initialLanguage)
  return (
    <Sheet
      title={template.name[useLanguage()]}
      isScrollable={false}
      onClose={onClose}
      footer={
        isLocked ? (
          <Banner icon="lock" message={t('templates.locked')} />
        ) : (
          <Button label={t('templates.use')} onPress={onUse} />
        )
      }
    >
      <Column gap="sm" style={[styles.body, { height }]}>
        <SegmentedControl
          role="tab"
          label={t('templates.view')}
          value={tab}
          options={[
            ...listLanguageOptions(languageSchema.options, t),
            { value: 'sections' as const, label: t('templates.sections') },
          ]}
          onChange={setTab}
        />
        {tab === 'sections' ? (
          <SectionList template={template} />
        ) : (
          <SamplePage template={template} language={tab} />
        )}
      </Column>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, paddingHorizontal: SPACING.lg },
  sections: { gap: SPACING.md },
})
