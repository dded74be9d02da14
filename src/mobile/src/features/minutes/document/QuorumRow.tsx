import { IDENTITY_GROUP } from '@tadween/domain/minutes/items.ts'
import type { Quorum } from '@tadween/domain/minutes/quorum.ts'
import { formatValue } from '@tadween/domain/minutes/values.ts'
import { useTranslation } from 'react-i18next'
import { AppText } from '#src/components/AppText.tsx'
import { Icon } from '#src/components/Icon.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { DocumentLine } from './DocumentLine.tsx'
import type { SectionRowProps } from './types.ts'

const APPEARANCES = {
  met: { icon: 'circle-check', color: 'primary' },
  notMet: { icon: 'triangle-alert', color: 'warning' },
  unknown: { icon: 'users', color: 'textMuted' },
} as const

interface QuorumRowProps extends SectionRowProps {
  quorum: Quorum | null
  isByShares: boolean
}

export function QuorumRow({ quorum, isByShares, language, actions }: QuorumRowProps) {
  const t = useTranslation().i18n.getFixedT(language)
  const state = quorum ? (quorum.isMet ? 'met' : 'notMet') : 'unknown'
  const unit = isByShares ? 'shares' : 'members'
  const { icon, color } = APPEARANCES[state]
  const formatCount = (count: number) => formatValue({ type: 'number' }, String(count), language)

  function openInputs() {
    if (isByShares) actions?.openFields('share-quorum')
    else actions?.openFields(IDENTITY_GROUP, 'memberCount')
  }

  return (
    <DocumentLine isCard onPress={actions && openInputs}>
      <Row gap="md">
        <Icon name={icon} color={color} />
        <Column isFlexible>
          <AppText variant="bodyStrong" color={color}>
            {t(`minutes.quorum.${state}`)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {quorum
              ? t(`minutes.quorum.counts.${unit}`, {
                  present: formatCount(quorum.presentCount),
                  total: formatCount(quorum.totalCount),
                  required: formatCount(quorum.requiredCount),
                })
              : t(`minutes.quorum.inputs.${unit}`)}
          </AppText>
        </Column>
      </Row>
    </DocumentLine>
  )
}
