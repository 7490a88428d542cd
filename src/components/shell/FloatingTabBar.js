import { BlurView } from "expo-blur";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS, TAB_BAR } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText, Icon, Touchable } from "../common/index.js";

export const FloatingTabBar = ({ state, descriptors, navigation, insets }) => {
  const { t } = useTranslation();
  const { isDark, border, tabBar } = usePalette();
  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, TAB_BAR.margin) }]}>
      <View style={[styles.bar, { borderColor: border }]}>
        <BlurView intensity={60} tint={isDark ? "dark" : "light"} style={StyleSheet.absoluteFill} />
        <View role="tablist" style={[styles.tabs, { backgroundColor: tabBar }]}>
          {state.routes.map(({ key, name }, index) => {
            const isSelected = index === state.index;
            const tone = isSelected ? "info" : "neutral";
            return (
              <Touchable
                key={key}
                role="tab"
                aria-selected={isSelected}
                style={styles.tab}
                onPress={() => navigation.navigate(name, undefined, { merge: true })}
              >
                <Icon name={descriptors[key].options.icon} tone={tone} />
                <AppText
                  variant="caption"
                  tone={tone}
                  maxFontSizeMultiplier={1.2}
                  style={styles.label}
                >
                  {t(`tabs.${name}`)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    left: TAB_BAR.margin,
    right: TAB_BAR.margin,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  bar: {
    width: "100%",
    maxWidth: 520,
    height: TAB_BAR.height,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    overflow: "hidden",
  },
  tabs: { flex: 1, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2 },
  label: { fontSize: 11 },
});
