import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, ScreenFooter, type ScreenProps, useContentStyle } from './Screen';

// Keeps the error under the focused field in view.
const FOCUSED_FIELD_MARGIN = 48;

/** Scrolls the focused field into view, and keeps the footer above the keyboard. */
export function FormScreen({
  header,
  footer,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle({ footer });
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}
