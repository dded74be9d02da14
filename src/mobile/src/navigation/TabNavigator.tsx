import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { HomeScreen } from '#src/screens/HomeScreen.tsx'
import type { TabParams } from './routes.ts'
import { renderScreenBoundary } from './ScreenBoundary.tsx'
import { TabBar } from './TabBar.tsx'

const Tab = createBottomTabNavigator<TabParams>()

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
    </Tab.Navigator>
  )
}
