import { getRemainingMin } from '@tadween/domain/rules/allowance.ts'
import { formatCalendarDate } from '@tadween/domain/time/format.ts'
import { toCalendarDate } from '@tadween/domain/time/zonedTime.ts'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useEntitlement } from '#src/api/useServerState.ts'
import { useTimeZone } from '#src/app/deviceState.ts'
import { AppText } from '#src/components/AppText.tsx'
import { Card } from '#src/components/Card.tsx'
import { Chip } from '#src/components/Chip.tsx'
import { ProgressBar } from '#src/components/ProgressBar.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'

export function UsageCard() {
  const { t } = useTranslation()
  const entitlement = useEntitlement()
  const { plan, usedMin, allowanceMin, cycleEnd } = entitlement
  const remainingMin = getRemainingMin(entitlement)
  const date = formatCalendarDate(toCalendarDate(cycleEnd, useTimeZone()), useLanguage(), 'd MMMM')
  const usage = t('plans.usage', {
    usedMin,
    allowance: t('common.minuteCount', { count: allowanceMin }),
  })
  return (
    <Card>
      <Column gap="sm">
        <Row canWrap style={styles.spread}>
          <Column>
            <AppText variant="caption" color="textMuted">
              {t('plans.remaining')}
            </AppText>
            <AppText variant="title">{t('common.minuteCount', { count: remainingMin })}</AppText>
          </Column>
          <Chip tone="primary" label={t(`plans.names.${plan}`)} />
        </Row>
        <ProgressBar
          label={usage}
          fraction={usedMin / allowanceMin}
          color={remainingMin === 0 ? 'warning' : 'primary'}
        />
        <Row canWrap style={styles.spread}>
          <AppText variant="caption" color="textMuted">
            {usage}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t(plan === 'free' ? 'plans.resetsOn' : 'plans.renewsOn', { date })}
          </AppText>
        </Row>
      </Column>
    </Card>
  )
}

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between', rowGap: 0 } })
