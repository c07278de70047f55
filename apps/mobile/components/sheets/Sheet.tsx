import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { usePathname } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useAndroidBack, useServices } from '../../hooks';
import { Column } from '../layout/Flex';
import { Text } from '../typography/Text';
import { SheetBackdrop, SheetBackground, SheetHandle } from './sheetParts';

export interface SheetProps {
  isOpen: boolean;
  /** Called on drag, backdrop press, Android back and a change of route. */
  onClose: () => void;
  title: string;
}

/** A sheet is above every screen, so it would cover the one that a link or notification opens. */
function useCloseOnRouteChange(onClose: () => void): void {
  const pathname = usePathname();
  const [initialPathname] = useState(pathname);
  useEffect(() => {
    if (pathname !== initialPathname) onClose();
  }, [pathname, initialPathname, onClose]);
}

// BottomSheetModal animates out by itself when it unmounts.
function PresentedSheet({
  onClose,
  title,
  children,
}: PropsWithChildren<Omit<SheetProps, 'isOpen'>>): ReactNode {
  const { display } = useServices();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<View>(null);

  useAndroidBack(onClose);
  useCloseOnRouteChange(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  function focusTitle(snapIndex: number): void {
    if (snapIndex >= 0 && titleRef.current) display.moveScreenReaderFocus(titleRef.current);
  }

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
      onChange={focusTitle}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          aria-modal
          onAccessibilityEscape={onClose}
          gap="cardGap"
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.cardGap }]}
        >
          <View ref={titleRef} accessible role="heading">
            <Text variant="heading" align="center">
              {title}
            </Text>
          </View>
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
  content: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.tiny },
});
