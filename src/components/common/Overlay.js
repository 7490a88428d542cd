import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { usePalette } from "../../contexts/PreferencesContext.js";
import { NoticeHost } from "./NoticeHost.js";

/** The dimmed backdrop of sheets and dialogs. A tap on it closes them. */
export const Overlay = ({ onClose, style, children }) => {
  const { scrim } = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: scrim }, style]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        {children}
      </KeyboardAvoidingView>
      {/* A modal covers the app's own host, so it needs one too. */}
      <NoticeHost />
    </Modal>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1, alignItems: "center" } });
