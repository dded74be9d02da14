import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { ActiveRecordingBar } from '#src/features/recorder/ActiveRecordingBar.tsx'
import { useRecordRequests } from '#src/features/recorder/useRecordRequests.ts'
import { HomeScreen } from '#src/screens/HomeScreen.tsx'
import type { TabParams } from './routes.ts'
import { renderScreenBoundary } from './ScreenBoundary.tsx'
import { TabBar } from './TabBar.tsx'

const Tab = createBottomTabNavigator<TabParams>()

export function TabNavigator() {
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
    </Tab.Navigator>
  )
}
