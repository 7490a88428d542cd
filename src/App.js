import { QueryClientProvider } from "@tanstack/react-query";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { i18n } from "../core/text/i18n.js";
import { NoticeHost } from "./components/common/index.js";
import { StartUpGate } from "./components/shell/StartUpGate.js";
import { PreferencesProvider } from "./contexts/PreferencesContext.js";
import { AppNavigator } from "./screens/AppNavigator.js";
import { queryClient } from "./services/queryClient.js";
import { store } from "./store/store.js";

export const App = ({ initialRoutes }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <I18nextProvider i18n={i18n}>
            <PreferencesProvider>
              <StartUpGate>
                <AppNavigator initialState={initialRoutes && { routes: initialRoutes }} />
              </StartUpGate>
              <NoticeHost />
            </PreferencesProvider>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
