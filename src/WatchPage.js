import { useFonts } from "expo-font";
import { I18nextProvider } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { i18n, t } from "../core/text/i18n.js";
import { AppText } from "./components/common/index.js";
import { PIT_WALL_WIDTH, PitWall } from "./components/pitWall/PitWall.js";
import { PAGE_PADDING } from "./constants/theme.js";
import { PreferencesProvider, usePalette } from "./contexts/PreferencesContext.js";
import { FONT_FILES } from "./hooks/shell/useStartUp.js";
import { useLinkFeed } from "./hooks/streaming/useLinkFeed.js";

const LinkedCar = () => {
  const feed = useLinkFeed();
  const isSettled = useFonts(FONT_FILES).some(Boolean);
  return (
    <ScrollView
      role="main"
      tabIndex={0}
      style={{ backgroundColor: usePalette().page }}
      contentContainerStyle={styles.content}
    >
      {isSettled && (
        <>
          <AppText variant="title">{t("streaming:wall.title")}</AppText>
          <PitWall feed={feed} />
        </>
      )}
    </ScrollView>
  );
};

/** What a stream's link opens. It starts no service and no logbook, so any number of tabs may. */
export const WatchPage = () => (
  <I18nextProvider i18n={i18n}>
    <PreferencesProvider>
      <LinkedCar />
    </PreferencesProvider>
  </I18nextProvider>
);

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: PIT_WALL_WIDTH,
    alignSelf: "center",
    padding: PAGE_PADDING,
    gap: 12,
  },
});
