import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMe } from '@/context/me';
import { TABS } from './registry';
import { frameScene } from './SceneFrame';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const me = useMe();
  const tabs = TABS.filter(({ isShownTo }) => isShownTo?.(me) ?? true);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={frameScene}
      tabBar={(bar) => <TabBar {...bar} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
