import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { use, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp } from '#src/app/AppContext.ts'
import { useDirection } from '#src/components/DirectionView.tsx'
import { BrandingScreen } from '#src/screens/BrandingScreen.tsx'
import { ExportScreen } from '#src/screens/ExportScreen.tsx'
import { AccountScreen } from '#src/screens/AccountScreen.tsx'
import { BackupScreen } from '#src/screens/BackupScreen.tsx'
import { MinutesEditorScreen } from '#src/screens/MinutesEditorScreen.tsx'
import { PlansScreen } from '#src/screens/PlansScreen.tsx'
import { RecorderScreen } from '#src/screens/RecorderScreen.tsx'
import { RecordingDetailScreen } from '#src/screens/RecordingDetailScreen.tsx'
import { TemplatePickerScreen } from '#src/screens/TemplatePickerScreen.tsx'
import { EventDetailScreen } from '#src/screens/EventDetailScreen.tsx'
import { EventEditorScreen } from '#src/screens/EventEditorScreen.tsx'
import { TaskEditorScreen } from '#src/screens/TaskEditorScreen.tsx'
import { ColorSchemeContext } from '#src/theme/theme.ts'
import { PALETTES, type ColorScheme } from '#src/theme/tokens.ts'
import { createLinking } from './linking.ts'
import type { StackParams } from './routes.ts'
import { renderScreenBoundary } from './ScreenBoundary.tsx'
import { TabNavigator } from './TabNavigator.tsx'

const Stack = createNativeStackNavigator<StackParams>()

function createNavigationTheme(colorScheme: ColorScheme) {
  const { primary, background, text, border, warning } = PALETTES[colorScheme]
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { primary, background, card: background, text, border, notification: warning },
  }
}

export function AppNavigation() {
  const { t } = useTranslation()
  const { platform } = useApp()
  const colorScheme = use(ColorSchemeContext)
  const linking = useMemo(() => createLinking(platform), [platform])
  const theme = useMemo(() => createNavigationTheme(colorScheme), [colorScheme])
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      direction={useDirection()}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenBoundary}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Recorder" component={RecorderScreen} />
        <Stack.Screen name="RecordingDetail" component={RecordingDetailScreen} />
        <Stack.Screen name="MinutesEditor" component={MinutesEditorScreen} />
        <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Branding" component={BrandingScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen
          name="TaskEditor"
          component={TaskEditorScreen}
          getId={({ params }) => params?.taskId}
        />
        <Stack.Screen name="EventDetail" component={EventDetailScreen} />
        <Stack.Screen
          name="EventEditor"
          component={EventEditorScreen}
          getId={({ params }) => params?.eventId}
        />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
