import { Tabs } from "expo-router/js-tabs";
import {
  useTabBarOptions,
  tabOptions,
} from "../../components/Shell/tabOptions";

export default function TabsLayout() {
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen
        name="index"
        options={tabOptions("Projects", "radio-tower")}
      />
      <Tabs.Screen
        name="compass"
        options={tabOptions("Compass", "compass-outline")}
      />
      <Tabs.Screen
        name="settings"
        options={tabOptions("Settings", "cog-outline")}
      />
    </Tabs>
  );
}
