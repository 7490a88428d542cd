import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { FloatingTabBar } from "../components/shell/FloatingTabBar.js";
import { usePalette } from "../contexts/PreferencesContext.js";
import { useRuntimes } from "../hooks/useRuntimes.js";
import { STACK_ROUTES, TAB_ROUTES } from "./routes.js";

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const NO_HEADER = { headerShown: false };

const screensOf = (Navigator, routes) =>
  Object.entries(routes).map(([name, route]) => (
    <Navigator.Screen key={name} name={name} {...route} />
  ));

const Tabs = () => (
  <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <FloatingTabBar {...props} />}>
    {screensOf(Tab, TAB_ROUTES)}
  </Tab.Navigator>
);

// A component of its own, so that a runtime's state change draws nothing else.
const Runtimes = () => {
  useRuntimes();
  return null;
};

export const AppNavigator = ({ initialState }) => {
  const { isDark, page } = usePalette();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      <Runtimes />
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screensOf(Stack, STACK_ROUTES)}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
