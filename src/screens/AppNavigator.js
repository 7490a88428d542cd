import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { BackButton } from "../components/common/index.js";
import { FaultBoundary } from "../components/shell/FaultBoundary.js";
import { FloatingTabBar } from "../components/shell/FloatingTabBar.js";
import { ScreenBoundary } from "../components/shell/ScreenBoundary.js";
import { usePalette } from "../contexts/PreferencesContext.js";
import { STACK_ROUTES, TAB_ROUTES } from "./routes.js";

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const NO_HEADER = { headerShown: false };

const screensOf = (Navigator, routes) =>
  Object.entries(routes).map(([name, route]) => (
    <Navigator.Screen key={name} name={name} {...route} />
  ));

const guardTab = ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>;

const guardStacked = ({ children }) => (
  <ScreenBoundary wayOut={<BackButton />}>{children}</ScreenBoundary>
);

const Tabs = () => (
  <Tab.Navigator
    screenLayout={guardTab}
    screenOptions={NO_HEADER}
    tabBar={(props) => <FloatingTabBar {...props} />}
  >
    {screensOf(Tab, TAB_ROUTES)}
  </Tab.Navigator>
);

const Navigation = ({ initialState }) => {
  const { isDark, page } = usePalette();
  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style={isDark ? "light" : "dark"} />
      <Stack.Navigator screenLayout={guardStacked} screenOptions={NO_HEADER}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {screensOf(Stack, STACK_ROUTES)}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export const AppNavigator = ({ initialState }) => {
  const [opening, setOpening] = useState(initialState);
  const reopenAtForm = (params, reload) => {
    setOpening({ routes: [{ name: "Tabs" }, { name: "TicketForm", params }] });
    reload();
  };
  return (
    <FaultBoundary part="Navigation" onReport={reopenAtForm}>
      <Navigation initialState={opening} />
    </FaultBoundary>
  );
};
