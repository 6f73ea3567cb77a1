import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";

import { Icon, type IconName } from "@/components/Icon";
import { TabBar } from "@/components/TabBar";
import type { TabRoutes } from "@/lib/navigation";

import { BookmarksScreen } from "../screens/BookmarksScreen";
import { HomeScreen } from "../screens/HomeScreen";
import { ProgressScreen } from "../screens/ProgressScreen";
import { SettingsScreen } from "../screens/SettingsScreen";

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} /> };
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={createTabOptions("Accueil", "home")}
      />
      <Tab.Screen
        name="Progress"
        component={ProgressScreen}
        options={createTabOptions("Progression", "stats-chart")}
      />
      <Tab.Screen
        name="Bookmarks"
        component={BookmarksScreen}
        options={createTabOptions("Favoris", "bookmark")}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions("Réglages", "settings")}
      />
    </Tab.Navigator>
  );
}
