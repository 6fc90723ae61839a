import { useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/**
 * Fills its parent and keeps its children above the keyboard. Android needs the
 * padding too, because an edge-to-edge window is not resized for the keyboard.
 */
export function KeyboardAvoidingContainer({ children }: { children: ReactNode }) {
  const containerRef = useRef<View>(null);
  // KeyboardAvoidingView knows only its offset in its parent, which excludes the header.
  const [windowOffset, setWindowOffset] = useState(0);

  return (
    <View
      ref={containerRef}
      style={styles.fill}
      onLayout={() => containerRef.current?.measureInWindow((_x, y) => setWindowOffset(y))}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffset}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
