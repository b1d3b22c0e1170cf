import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/ui/Icon";
import Defects from "../pages/Defects/Defects";
import More from "../pages/More/More";
import Projects from "../pages/Projects/Projects";
import Reports from "../pages/Reports/Reports";
import Schedule from "../pages/Schedule/Schedule";
import { colours, fontWeights, typography } from "../styles/tokens";

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: "Schedule", component: Schedule, icon: "calendar" },
  { name: "Projects", component: Projects, icon: "business" },
  { name: "Defects", component: Defects, icon: "warning" },
  { name: "Reports", component: Reports, icon: "document-text" },
  { name: "More", component: More, icon: "ellipsis-horizontal-circle" },
];

export default function HomeTabs() {
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colours.primary,
    tabBarInactiveTintColor: colours.secondaryText,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderTopColor: colours.divider },
  };
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                colour={focused ? "primary" : "secondaryText"}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { ...typography.caption, fontFamily: "System", fontWeight: fontWeights.medium },
});
