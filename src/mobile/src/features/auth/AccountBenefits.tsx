import { useTranslation } from 'react-i18next'
import { RowGroup } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'

const BENEFIT_ICONS = { backup: 'cloud-upload', restore: 'smartphone', plans: 'gauge' } as const

export function AccountBenefits({ names }: { names: (keyof typeof BENEFIT_ICONS)[] }) {
  const { t } = useTranslation()
  return (
    <RowGroup footnote={t('account.guestDataNote')}>
      {names.map((name) => (
        <ListRow
          key={name}
          icon={BENEFIT_ICONS[name]}
          title={t(`account.benefits.${name}.title`)}
          subtitle={t(`account.benefits.${name}.detail`)}
        />
      ))}
    </RowGroup>
  )
}
