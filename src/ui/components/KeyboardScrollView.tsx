import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../tokens';

/** A field passes its view on focus and null on blur. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

type KeyboardScrollViewProps = {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
};

const FILL = { flexGrow: 1 };

/** Keeps the focused `TextField` and its error in view when the keyboard shrinks the viewport. */
export function KeyboardScrollView({ children, style, contentStyle }: KeyboardScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToFocusedField = useCallback(() => {
    if (!contentRef.current) {
      return;
    }
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + spacing.md - viewport.height;
      const maxOffset = top - spacing.md;
      const offset = Math.max(Math.min(viewport.offset, maxOffset), minOffset, 0);
      if (offset !== viewport.offset) {
        scrollViewRef.current?.scrollTo({ y: offset });
      }
    });
  }, []);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      scrollToFocusedField();
    },
    [scrollToFocusedField],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      style={style}
      contentContainerStyle={FILL}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
        scrollToFocusedField();
      }}
      onContentSizeChange={scrollToFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={[FILL, contentStyle]}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
