import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

const OverlayCountContext = createContext(null);

/** Hides `children` from screen readers while any Overlay is open above them. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

/**
 * A dimmed layer, open while mounted. A tap outside and Android's back button call `onDismiss`.
 * It is no native modal, because iOS cannot present a picker or share sheet while one closes.
 */
export function Overlay({ onDismiss, children }) {
  const { t } = useTranslation();
  const setOverlayCount = useContext(OverlayCountContext);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.closeOverlay')}
        style={styles.edgeToEdge}
        contentContainerStyle={styles.content}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS, Paper's Modal stretches its inner layer only if `height` is set.
  content: { height: '100%' },
  edgeToEdge: { marginTop: 0, marginBottom: 0 },
});
