import { WORDING } from '@tadween/domain/document/wording.ts'
import { listReviewFlags } from '@tadween/domain/minutes/edits.ts'
import type { Item } from '@tadween/domain/minutes/items.ts'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { AppText } from '#src/components/AppText.tsx'
import { Chip } from '#src/components/Chip.tsx'
import { layoutStyles, Row } from '#src/components/Stack.tsx'
import { SPACING } from '#src/theme/tokens.ts'
import { describeItem } from './describeItem.ts'
import { DocumentLine } from './DocumentLine.tsx'
import { Fact } from './Fact.tsx'
import { LabelledValue } from './LabelledValue.tsx'
import { ReviewChips } from './ReviewChips.tsx'
import type { SectionRowProps } from './types.ts'

interface ItemRowProps extends SectionRowProps {
  item: Item
  number?: number
  /** Shown above the text, such as a decision's number. */
  overline?: string
  decisionLabels?: ReadonlyMap<string, string>
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps) {
  const { section, item, language, number, overline, decisionLabels, actions } = props
  const { t } = useTranslation()
  const { title, status, facts, details, missingLabels } = describeItem(
    section,
    item,
    language,
    decisionLabels
  )
  const marker = section.kind === 'list' ? '•' : number
  return (
    <DocumentLine
      sourceRange={item.sourceRange}
      isCard={section.kind === 'table'}
      onPress={actions && (() => actions.openItem(section, item))}
    >
      {overline ? (
        <AppText variant="small" color="primary">
          {overline}
        </AppText>
      ) : null}
      {title !== '' && (
        <Row style={styles.titleRow}>
          {marker !== undefined && (
            <AppText variant="bodyStrong" color="primary">
              {String(marker)}
            </AppText>
          )}
          <AppText
            variant={item.cells ? 'bodyStrong' : 'body'}
            align={item.text && !marker ? 'content' : 'start'}
            style={layoutStyles.flexible}
          >
            {title}
          </AppText>
          {status && <Chip {...status} />}
        </Row>
      )}
      {facts.length > 0 && (
        <Row canWrap style={styles.facts}>
          {facts.map((fact, index) => (
            <Fact key={index} {...fact} />
          ))}
        </Row>
      )}
      {item.isNonMember && <Fact text={t('minutes.nonMember', { lng: language })} />}
      {details.map((detail) => (
        <LabelledValue key={detail.label} {...detail} />
      ))}
      {actions && missingLabels.length > 0 && (
        <Fact
          icon="pencil-line"
          text={t('minutes.toFill', {
            labels: missingLabels.join(WORDING.comma[language]),
            lng: language,
          })}
        />
      )}
      <ReviewChips flags={listReviewFlags(item)} language={language} />
    </DocumentLine>
  )
})

const styles = StyleSheet.create({
  titleRow: { alignItems: 'flex-start' },
  facts: { rowGap: 0, columnGap: SPACING.md },
})
