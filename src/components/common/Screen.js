import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, PAGE_PADDING, TAB_BAR } from "../../constants/theme.js";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { AppText } from "./AppText.js";
import { BackButton, HelpButton } from "./HeaderButtons.js";
import { Row } from "./Section.js";

const Body = ({ list, scroll, column, paddingBottom, children }) => {
  const content = [column, styles.content, { paddingBottom }];
  const scrolling = { keyboardShouldPersistTaps: "handled", contentContainerStyle: content };
  if (list) {
    const header = <View style={styles.stack}>{children}</View>;
    const rows = { ...list, contentContainerStyle: [content, list.contentContainerStyle] };
    return <FlatList {...scrolling} ListHeaderComponent={header} {...rows} />;
  }
  if (scroll) return <ScrollView {...scrolling}>{children}</ScrollView>;
  return <View style={[content, styles.fill]}>{children}</View>;
};

/**
 * A page: a row of icon buttons (Back, `actions`, "?"), its title and its content, clear of the
 * system bars, the tab bar and the keyboard. `list` takes FlatList's props and puts the children
 * above its rows. `footer` stays at the bottom.
 */
export const Screen = ({
  title,
  subtitle,
  actions,
  footer,
  list,
  scroll = true,
  maxWidth = MAX_CONTENT_WIDTH,
  children,
}) => {
  const { page } = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance =
    PAGE_PADDING + (isTab ? TAB_BAR.height + Math.max(bottom, TAB_BAR.margin) : bottom);
  const frame = { backgroundColor: page, paddingTop: top, paddingLeft: left, paddingRight: right };
  const column = [styles.column, { maxWidth }];
  const heading = (
    <AppText variant="title" style={isTab && styles.tabTitle}>
      {title}
    </AppText>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, frame]}>
      <Row style={[column, styles.buttons]}>
        {isTab ? heading : <BackButton />}
        {!isTab && <View style={styles.fill} />}
        {actions}
        <HelpButton />
      </Row>
      <Body
        list={list}
        scroll={scroll}
        column={column}
        paddingBottom={footer ? PAGE_PADDING : clearance}
      >
        {!isTab && title ? heading : null}
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {children}
      </Body>
      {footer && (
        <View style={[column, styles.content, { paddingBottom: clearance }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: "100%", alignSelf: "center" },
  buttons: { gap: 0, paddingHorizontal: 6, paddingTop: 8 },
  tabTitle: { flex: 1, paddingLeft: 10 },
  content: { paddingHorizontal: PAGE_PADDING, paddingTop: 8, gap: 12 },
  stack: { gap: 12 },
});
