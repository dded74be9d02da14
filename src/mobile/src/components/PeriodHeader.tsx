import { formatCalendarDate } from '@tadween/domain/time/format.ts'
import { addCalendarMonths } from '@tadween/domain/time/zonedTime.ts'
import { useTranslation } from 'react-i18next'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { AppText } from './AppText.tsx'
import { IconButton } from './Button.tsx'
import { formatHijriMonths } from './MonthGrid.tsx'
import { Column, Row } from './Stack.tsx'

interface PeriodHeaderProps {
  title: string
  hijriTitle: string
  previousLabel: string
  nextLabel: string
  onStep: (step: -1 | 1) => void
}

export function PeriodHeader({
  title,
  hijriTitle,
  previousLabel,
  nextLabel,
  onStep,
}: PeriodHeaderProps) {
  return (
    <Row gap="xs">
      <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
      <Column isFlexible aria-live="polite">
        <AppText variant="rowTitle" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {hijriTitle}
        </AppText>
      </Column>
      <IconButton icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
    </Row>
  )
}

export function MonthHeader({
  date,
  onChange,
}: {
  date: string
  onChange: (date: string) => void
}) {
  const { t } = useTranslation()
  const language = useLanguage()
  return (
    <PeriodHeader
      title={formatCalendarDate(date, language, 'MMMM yyyy')}
      hijriTitle={formatHijriMonths(date, language)}
      previousLabel={t('common.pickers.previousMonth')}
      nextLabel={t('common.pickers.nextMonth')}
      onStep={(step) => onChange(addCalendarMonths(date, step))}
    />
  )
}
