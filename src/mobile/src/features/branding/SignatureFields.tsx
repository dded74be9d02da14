import { listMissingRoleRows } from '@tadween/domain/document/signatories.ts'
import type { Language } from '@tadween/domain/language.ts'
import { MAX_BRANDING_TEXT_LENGTH, MAX_SIGNATURE_ROWS } from '@tadween/domain/limits.ts'
import type { SignatureRow } from '@tadween/domain/records/branding.ts'
import type { Template } from '@tadween/domain/templates/types.ts'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { IconButton } from '#src/components/Button.tsx'
import { Card, RowGroup } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { Column, Row } from '#src/components/Stack.tsx'
import { SwitchRow } from '#src/components/SwitchRow.tsx'
import { TextField } from '#src/components/TextField.tsx'
import { useLanguage } from '#src/i18n/useLanguage.ts'
import { SPACING } from '#src/theme/tokens.ts'
import type { BrandingFieldsProps } from './brandingDraft.ts'

interface SignatureFieldsProps extends BrandingFieldsProps {
  template: Template
  documentLanguage: Language
}

export function SignatureFields({
  branding,
  draft,
  template,
  documentLanguage,
}: SignatureFieldsProps) {
  const { t } = useTranslation()
  const { feedback } = useApp()
  const language = useLanguage()
  const rows = branding.signatureRows
  const missingRoleRows = listMissingRoleRows(template, rows, documentLanguage)
  const isFull = rows.length >= MAX_SIGNATURE_ROWS

  function appendRows(newRows: SignatureRow[]) {
    draft.applyEdit({
      signatureRows: [...rows, ...newRows.slice(0, MAX_SIGNATURE_ROWS - rows.length)],
    })
  }

  function updateRow(changedRow: SignatureRow, changes: Partial<SignatureRow>) {
    draft.applyTypedEdit({
      signatureRows: rows.map((row) => (row === changedRow ? { ...row, ...changes } : row)),
    })
  }

  function removeRow(removedRow: SignatureRow, index: number) {
    feedback.showUndoToast(t('branding.signatoryRemoved'), () => {
      const signatureRows = [...(draft.store.getState().edits.signatureRows ?? [])]
      signatureRows.splice(index, 0, removedRow)
      draft.applyEdit({ signatureRows })
    })
    draft.applyEdit({ signatureRows: rows.filter((row) => row !== removedRow) })
  }

  function moveRowUp(index: number) {
    const signatureRows = [...rows]
    signatureRows.splice(index - 1, 0, ...signatureRows.splice(index, 1))
    draft.applyEdit({ signatureRows })
  }

  function renderField(row: SignatureRow, index: number, key: keyof SignatureRow) {
    return (
      <Column isFlexible>
        <TextField
          label={t(`branding.${key}`)}
          aria-label={t(`branding.numbered.${key}`, { number: index + 1 })}
          value={row[key]}
          maxLength={MAX_BRANDING_TEXT_LENGTH}
          onChangeText={(text) => updateRow(row, { [key]: text })}
          onBlur={draft.saveEdits}
        />
      </Column>
    )
  }

  return (
    <Column gap="md">
      <AppText role="heading" variant="heading">
        {t('export.signatories')}
      </AppText>
      {rows.length === 0 && <AppText color="textMuted">{t('branding.noSignatories')}</AppText>}
      {rows.map((row, index) => (
        <Card key={index} style={styles.card}>
          <Row gap="xs" style={styles.row}>
            {renderField(row, index, 'name')}
            <IconButton
              icon="arrow-up"
              variant="muted"
              label={t('branding.numbered.moveUp', { number: index + 1 })}
              isDisabled={index === 0}
              onPress={() => moveRowUp(index)}
            />
          </Row>
          <Row gap="xs" style={styles.row}>
            {renderField(row, index, 'role')}
            <IconButton
              icon="trash-2"
              variant="muted"
              label={t('branding.numbered.remove', { number: index + 1 })}
              onPress={() => removeRow(row, index)}
            />
          </Row>
        </Card>
      ))}
      <RowGroup
        footnote={isFull ? t('branding.signatoryLimit', { limit: MAX_SIGNATURE_ROWS }) : undefined}
      >
        <ListRow
          icon="plus"
          title={t('branding.addSignatory')}
          trailing={null}
          isDisabled={isFull}
          onPress={() => appendRows([{ name: '', role: '' }])}
        />
        {missingRoleRows.length > 0 && !isFull && (
          <ListRow
            icon="list-plus"
            title={t('branding.addRoles', { template: template.name[language] })}
            subtitle={missingRoleRows.map(({ role }) => role).join(' · ')}
            trailing={null}
            onPress={() => appendRows(missingRoleRows)}
          />
        )}
        <SwitchRow
          icon="signature"
          title={t('branding.signatureEnabled')}
          value={branding.signatureEnabled}
          onChange={(signatureEnabled) => draft.applyEdit({ signatureEnabled })}
        />
      </RowGroup>
    </Column>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md, paddingEnd: SPACING.xs },
  row: { alignItems: 'flex-end' },
})
