import { useNavigation } from '@react-navigation/native'
import { languageSchema } from '@tadween/domain/language.ts'
import { settingsSchema } from '@tadween/domain/records/settings.ts'
import { getTemplate } from '@tadween/domain/templates/catalogue.ts'
import { useTranslation } from 'react-i18next'
import { useEntitlement, useHealth } from '#src/api/useServerState.ts'
import { useApp } from '#src/app/AppContext.ts'
import { AppText } from '#src/components/AppText.tsx'
import { RowGroup } from '#src/components/Card.tsx'
import { ListRow } from '#src/components/ListRow.tsx'
import { Screen, ScrollContent } from '#src/components/Screen.tsx'
import { SwitchRow } from '#src/components/SwitchRow.tsx'
import { useSession } from '#src/features/auth/useSession.ts'
import { listLeadTimeOptions } from '#src/features/reminders/leadTime.ts'
import { ReminderPermissionBanner } from '#src/features/reminders/ReminderPermissionBanner.tsx'
import { SettingRow } from '#src/features/settings/SettingRow.tsx'
import { useSetting } from '#src/features/settings/useSetting.ts'
import { listLanguageOptions } from '#src/i18n/languageOptions.ts'
import { useLanguage } from '#src/i18n/useLanguage.ts'

const { colorScheme, outputMode } = settingsSchema.shape

export function SettingsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { settings } = useApp()
  const { account } = useSession()
  const { plan } = useEntitlement()
  const templateName = getTemplate(useSetting('defaultTemplateId')).name[useLanguage()]
  const canTranslate = useHealth()?.canTranslate ?? true
  const isPreferredMode = useSetting('outputMode') === 'preferred'
  const preferredModeNote = canTranslate ? undefined : t('processing.cannotTranslate')

  return (
    <Screen isTab title={t('common.tabs.Settings')}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon="circle-user-round"
            title={t('account.title')}
            subtitle={account?.email ?? t('settings.signInHint')}
            onPress={() => navigation.navigate('Account')}
          />
          <ListRow
            icon="gauge"
            title={t('plans.title')}
            value={t(`plans.names.${plan}`)}
            onPress={() => navigation.navigate('Plans')}
          />
        </RowGroup>
        <RowGroup title={t('settings.interface')}>
          <SettingRow
            name="uiLanguage"
            icon="globe"
            options={listLanguageOptions(languageSchema.options, t, { hasNativeLabels: true })}
          />
          <SettingRow
            name="colorScheme"
            icon="sun-moon"
            options={colorScheme.options.map((value) => ({
              value,
              label: t(`settings.colorSchemes.${value}`),
            }))}
          />
        </RowGroup>
        <RowGroup
          title={t('settings.minutes')}
          footnote={isPreferredMode ? preferredModeNote : t('settings.meetingModeNote')}
        >
          <ListRow
            icon="layout-template"
            title={t('settings.defaultTemplate')}
            value={templateName}
            onPress={() => navigation.navigate('TemplatePicker')}
          />
          <ListRow
            icon="stamp"
            title={t('branding.title')}
            subtitle={t('settings.brandingHint')}
            onPress={() => navigation.navigate('Branding')}
          />
          <SettingRow
            name="outputMode"
            icon="file-text"
            options={outputMode.options.map((value) => ({
              value,
              label: t(`settings.outputModes.${value}`),
            }))}
          />
          <SettingRow
            name="preferredOutput"
            icon="languages"
            options={listLanguageOptions(languageSchema.options, t)}
          />
        </RowGroup>
        <RowGroup title={t('reminders.title')} footnote={t('settings.reminderNote')}>
          <SettingRow name="reminderLeadMin" icon="bell" options={listLeadTimeOptions(t)} />
        </RowGroup>
        <ReminderPermissionBanner />
        <RowGroup title={t('settings.data')}>
          <ListRow
            icon="cloud"
            title={t('backup.title')}
            onPress={() => navigation.navigate('Backup')}
          />
          <SwitchRow
            icon="cloud-upload"
            title={t('settings.autoBackup')}
            subtitle={account ? undefined : t('settings.autoBackupHint')}
            value={useSetting('autoBackup')}
            onChange={(value) => settings.updateSetting('autoBackup', value)}
          />
        </RowGroup>
        <AppText variant="caption" color="textMuted" align="center">
          {t('settings.licenceNotice')}
        </AppText>
      </ScrollContent>
    </Screen>
  )
}
