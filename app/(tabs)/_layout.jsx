import { Tabs } from 'expo-router/js-tabs';
import { TabBar } from '../../components/navigation/TabBar';
import { useConfig } from '../../hooks/useConfig';
import { useOfflinePrefetch } from '../../hooks/useOfflinePrefetch';

export default function TabsLayout() {
  const features = useConfig().data?.features;
  useOfflinePrefetch();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="events" />
      <Tabs.Screen name="map" />
      <Tabs.Protected guard={features?.reports !== false}>
        <Tabs.Screen name="reports" />
      </Tabs.Protected>
      <Tabs.Screen name="more" />
    </Tabs>
  );
}
