import { useContext, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { FocusedFieldContext } from '../../../ui';

type FocusTargetProps = { ref: Ref<{ focus: () => void }>; children: ReactNode };

/** Gives a field without a text input the `focus` method that react-hook-form calls on an error. */
export function FocusTarget({ ref, children }: FocusTargetProps) {
  const viewRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => setFocusedField?.(viewRef.current) }));

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
