import type { Settings } from '@tadween/domain/records/settings.ts'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import type { IconName } from '#src/components/Icon.tsx'
import { SelectRow, type SelectOption } from '#src/components/Select.tsx'
import { useSetting } from './useSetting.ts'

type ChoiceKey = Exclude<keyof Settings, 'defaultTemplateId' | 'autoBackup'>

interface SettingRowProps<Key extends ChoiceKey> {
  name: Key
  icon: IconName
  options: SelectOption<Settings[Key]>[]
}

export function SettingRow<Key extends ChoiceKey>({ name, ...rowProps }: SettingRowProps<Key>) {
  const { t } = useTranslation()
  const { settings } = useApp()
  const labelKey: ChoiceKey = name
  return (
    <SelectRow
      {...rowProps}
      label={t(`settings.${labelKey}`)}
      value={useSetting(name)}
      onChange={(value) => settings.updateSetting(name, value)}
    />
  )
}
