import { getDocumentTitle, getMeetingValues } from '@tadween/domain/document/meetingText.ts'
import { fillFormula, WORDING } from '@tadween/domain/document/wording.ts'
import { listReviewFlags } from '@tadween/domain/minutes/edits.ts'
import { IDENTITY_GROUP } from '@tadween/domain/minutes/items.ts'
import { APPROVAL_STATUS_LABELS, IDENTITY_COLUMNS } from '@tadween/domain/templates/labels.ts'
import { isolateText } from '@tadween/domain/text/direction.ts'
import { useTranslation } from 'react-i18next'
import { AppText } from '#src/components/AppText.tsx'
import { Chip } from '#src/components/Chip.tsx'
import { Row } from '#src/components/Stack.tsx'
import type { MinutesView } from '../useMinutesView.ts'
import { DocumentLine } from './DocumentLine.tsx'
import { Fact } from './Fact.tsx'
import { ReviewChips } from './ReviewChips.tsx'
import type { DocumentActions } from './types.ts'

const EXPECTED_KEYS = ['bodyName', 'sessionNumber', 'venue', 'chairName', 'secretaryName'] as const

export function IdentityBlock({ view, actions }: { view: MinutesView; actions?: DocumentActions }) {
  const { template, minutes } = view
  const { language, approvalStatus } = minutes
  const t = useTranslation().i18n.getFixedT(language)
  const values = getMeetingValues(template, minutes)
  const getLabel = (key: (typeof EXPECTED_KEYS)[number]) => IDENTITY_COLUMNS[key].label[language]
  const describeOfficer = (key: 'chairName' | 'secretaryName') =>
    values[key] && `${getLabel(key)}: ${isolateText(values[key])}`
  const missingLabels = EXPECTED_KEYS.filter((key) => actions && !values[key]).map(getLabel)
  const labels = missingLabels.join(WORDING.comma[language])
  const hijriDate = values.hijriDate?.replace(/ /g, '\u00A0')
  const facts = [
    ['calendar', fillFormula(WORDING.dateLine[language], { ...values, hijriDate })],
    ['clock', [values.startTime, values.endTime].filter(Boolean).join(' – ')],
    ['map-pin', values.venue],
    ['user', describeOfficer('chairName')],
    ['user-pen', describeOfficer('secretaryName')],
    ['pencil-line', labels && t('minutes.toFill', { labels })],
  ] as const

  return (
    <DocumentLine isCard onPress={actions && (() => actions.openFields(IDENTITY_GROUP))}>
      <Row canWrap gap="xs">
        <Chip
          label={APPROVAL_STATUS_LABELS[approvalStatus][language]}
          {...(approvalStatus === 'approved' && { tone: 'primary', icon: 'lock' })}
        />
        {values.sessionNumber ? (
          <Chip label={fillFormula(WORDING.shortSession[language], values)} />
        ) : null}
        {values.classification ? <Chip icon="shield" label={values.classification} /> : null}
        {minutes.generationMethod === 'extractive' && (
          <Chip icon="quote" label={t('minutes.quoted')} />
        )}
      </Row>
      <AppText variant="heading" color="primary">
        {getDocumentTitle(template, minutes, view.meetingTitle)}
      </AppText>
      {facts.map(([icon, text]) => (text ? <Fact key={icon} icon={icon} text={text} /> : null))}
      <ReviewChips
        flags={[...new Set(Object.values(minutes.identity).flatMap(listReviewFlags))]}
        language={language}
      />
    </DocumentLine>
  )
}
