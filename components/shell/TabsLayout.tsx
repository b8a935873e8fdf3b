import { Tabs } from 'expo-router/js-tabs';
import { WalkBar } from '../walks/WalkBar';
import { TABS, TabBar } from './TabBar';

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <WalkBar />
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
