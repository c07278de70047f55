import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAndroidBack, useTheme } from '../../hooks';
import { Column } from '../layout/Flex';
import { Text } from '../typography/Text';

export interface SheetProps {
  isOpen: boolean;
  /** Called on drag, backdrop press and Android back. */
  onClose: () => void;
  title: string;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

// BottomSheetModal animates out by itself when it unmounts.
function PresentedSheet({
  onClose,
  title,
  children,
}: PropsWithChildren<Omit<SheetProps, 'isOpen'>>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useAndroidBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function handleDismiss(): void {
    // After an unmount, `onClose` could close a sheet that has opened since.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // Otherwise VoiceOver treats the whole sheet as one element.
      accessible={false}
      topInset={insets.top}
      onDismiss={handleDismiss}
      backdropComponent={Backdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleIndicatorStyle={{ backgroundColor: colors.secondaryText }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          aria-modal
          onAccessibilityEscape={onClose}
          gap="cardGap"
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.cardGap }]}
        >
          <Text variant="heading" role="heading" align="center">
            {title}
          </Text>
          {children}
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet as tall as its content. The content renders in a portal at the root, so it has the
 * store, services and theme, but not the context of the screen (Formik, route parameters).
 */
export function Sheet({ isOpen, ...props }: PropsWithChildren<SheetProps>): ReactNode {
  return isOpen ? <PresentedSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  background: { borderRadius: RADIUS.sheet },
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
});
