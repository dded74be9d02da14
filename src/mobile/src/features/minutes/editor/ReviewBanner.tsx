import { listReviewFlags } from '@tadween/domain/minutes/edits.ts'
import type { Provenance } from '@tadween/domain/minutes/schema.ts'
import { useTranslation } from 'react-i18next'
import { Banner } from '#src/components/Banner.tsx'
import { REVIEW_FLAG_ICONS } from '../document/ReviewChips.tsx'

/** Says why `value` is marked. Draws nothing when it is not. */
export function ReviewBanner({ value, onConfirm }: { value?: Provenance; onConfirm: () => void }) {
  const { t } = useTranslation()
  const [flag] = listReviewFlags(value)
  if (!flag) return null
  const isCopied = flag === 'needsReview' && value?.valueOrigin === 'computed'
  return (
    <Banner
      tone="warning"
      icon={REVIEW_FLAG_ICONS[flag]}
      message={t(`minutes.flagHints.${isCopied ? 'isCopied' : flag}`)}
      action={{ label: t('minutes.review.confirm'), onPress: onConfirm }}
    />
  )
}
