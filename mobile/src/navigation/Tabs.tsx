import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'
import { useProfile } from '../hooks/profile'
import { HomeScreen } from '../screens/home/HomeScreen'
import { IdeasScreen } from '../screens/ideas/IdeasScreen'
import { MeScreen } from '../screens/me/MeScreen'
import { ProjectsScreen } from '../screens/projects/ProjectsScreen'
import { WorkbenchScreen } from '../screens/workbench/WorkbenchScreen'
import { ShopScreen } from './areas/shop'
import { Covered } from './Covered'
import type { TabParams } from './routes'
import { TabBar } from './TabBar'

const Tab = createBottomTabNavigator<TabParams>()

export function Tabs(): ReactNode {
  const { role } = useProfile()
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <Covered>{children}</Covered>}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Ideas" component={IdeasScreen} />
      {role === 'homeowner' ? (
        <Tab.Screen name="Shop" component={ShopScreen} />
      ) : (
        <Tab.Screen name="Workbench" component={WorkbenchScreen} />
      )}
      <Tab.Screen name="Projects" component={ProjectsScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  )
}
