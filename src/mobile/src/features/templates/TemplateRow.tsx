import type { Template } from '@tadween/domain/templates/types.ts'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Chip } from '#src/components/Chip.tsx'
import type { IconName } from '#src/components/Icon.tsx'
import { Column, layoutStyles, Row } from '#src/components/Stack.tsx'
import { TileRow } from '#src/components/TileRow.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { TONES } from '#src/theme/tokens.ts'

const CURRENT_TILE_COLORS = { foreground: 'onPrimary', background: 'primary' } as const

/** By template id. A template without an entry gets a page icon. */
const TEMPLATE_ICONS: Record<string, IconName> = {
  'department-council': 'library-big',
  'college-council': 'university',
  'thesis-defence': 'graduation-cap',
  'curriculum-committee': 'book-open',
  'accreditation-committee': 'award',
  'school-staff-meeting': 'school',
  'parents-council': 'heart-handshake',
  'student-case-conference': 'user-round-search',
  'government-committee': 'landmark',
  'leadership-meeting': 'compass',
  'inter-agency-meeting': 'network',
  'bid-evaluation-committee': 'scale',
  'municipal-council': 'map-pinned',
  'emergency-committee': 'siren',
  'bilateral-talks': 'globe',
  'works-acceptance-committee': 'hard-hat',
  'team-meeting': 'users',
  'board-of-directors': 'gavel',
  'general-assembly': 'vote',
  'audit-committee': 'file-search',
  'executive-review': 'chart-line',
  'project-status': 'chart-gantt',
  'client-meeting': 'handshake',
  'interview-panel': 'user-round-check',
}

interface TemplateRowProps {
  template: Template
  isCurrent: boolean
  onPress: () => void
}

export function TemplateRow({ template, isCurrent, onPress }: TemplateRowProps) {
  const { t } = useTranslation()
  const language = useLanguage()
  return (
    <TileRow
      icon={TEMPLATE_ICONS[template.id] ?? 'file-text'}
      tileColors={isCurrent ? CURRENT_TILE_COLORS : TONES.primary}
      onPress={onPress}
    >
      <Column isFlexible>
        <Row canWrap style={styles.nameRow}>
          <AppText variant="rowTitle" style={layoutStyles.shrinkable}>
            {template.name[language]}
          </AppText>
          {isCurrent && <Chip tone="primary" icon="check" label={t('templates.current')} />}
        </Row>
        <AppText variant="caption" color="textMuted">
          {template.description[language]}
        </AppText>
      </Column>
    </TileRow>
  )
}

const styles = StyleSheet.create({ nameRow: { rowGap: 0 } })
