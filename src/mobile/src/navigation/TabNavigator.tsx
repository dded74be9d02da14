import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import { ActiveRecordingBar } from '#src/features/recorder/ActiveRecordingBar.tsx'
import { useRecordRequests } from '#src/features/recorder/useRecordRequests.ts'
import { HomeScreen } from '#src/screens/HomeScreen.tsx'
import { CalendarScreen } from '#src/screens/CalendarScreen.tsx'
import { SettingsScreen } from '#src/screens/SettingsScreen.tsx'
import { TasksScreen } from '#src/screens/TasksScreen.tsx'
import type { TabParams } from './routes.ts'
import { renderScreenBoundary } from './ScreenBoundary.tsx'
import { TabBar } from './TabBar.tsx'

const Tab = createBottomTabNavigator<TabParams>()

export function TabNavigator() {
  const { taskBadgeCount, eventBadgeCount } = useStore(useApp().reminders.store)
  useRecordRequests()
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
      tabBar={(props) => (
        <>
          <ActiveRecordingBar />
          <TabBar {...props} />
        </>
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Tasks" component={TasksScreen} options={{ tabBarBadge: taskBadgeCount }} />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={{ tabBarBadge: eventBadgeCount }}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}
