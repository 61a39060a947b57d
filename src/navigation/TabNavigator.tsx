import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HomeScreen } from "@/components/home/HomeScreen";
import { LibraryScreen } from "@/components/library/LibraryScreen";
import { SettingsScreen } from "@/components/settings/SettingsScreen";
import { Icon, type IconName } from "@/components/ui/Icon";
import { usePalette } from "@/hooks/usePalette";

import type { TabParams } from "./routes";

const TAB_BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabParams>();

function createTabOptions(icon: IconName): BottomTabNavigationOptions {
  return { tabBarIcon: ({ color }) => <Icon name={icon} color={color} size={20} /> };
}

export function TabNavigator(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: palette.secondaryText,
        tabBarLabelStyle: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} options={createTabOptions("home")} />
      <Tabs.Screen name="Library" component={LibraryScreen} options={createTabOptions("list-ul")} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={createTabOptions("cog")} />
    </Tabs.Navigator>
  );
}
