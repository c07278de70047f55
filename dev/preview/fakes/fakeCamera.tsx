import { Button, Row } from '@cocuyo/mobile/components/ui';
import {
  COLORS,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
} from '@cocuyo/mobile/constants/theme';
import type { Camera, ViewfinderProps } from '@cocuyo/mobile/services/device/camera';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { readDisplayedQrPayload } from './displayedQrCode';
import { createFakePermission } from './fakePermission';

/** Scans the pasted payload or, if there is none, the QR code that another tab last showed. */
function FakeViewfinder({ onScan }: ViewfinderProps): ReactNode {
  const [pastedPayload, setPastedPayload] = useState('');

  function scanPayload(): void {
    const payload = pastedPayload || readDisplayedQrPayload();
    setPastedPayload('');
    if (payload) onScan(payload);
  }

  return (
    <Row gap="small" style={styles.controls}>
      <TextInput
        multiline
        numberOfLines={1}
        aria-label="QR payload"
        placeholder="Paste, or scan other tab"
        placeholderTextColor={COLORS.dark.secondaryText}
        value={pastedPayload}
        onChangeText={setPastedPayload}
        style={styles.input}
      />
      <Button
        label="Scan"
        accessibilityLabel="Simulate scan"
        size="compact"
        variant="onMedia"
        onPress={scanPayload}
      />
    </Row>
  );
}

export const fakeCamera: Camera = { ...createFakePermission('camera'), Viewfinder: FakeViewfinder };

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: 72, left: SPACING.gutter, right: SPACING.gutter },
  input: {
    ...TYPOGRAPHY.secondary,
    flex: 1,
    height: MIN_TOUCH_SIZE,
    padding: SPACING.medium,
    borderRadius: RADIUS.sheet,
    color: COLORS.dark.text,
    backgroundColor: COLORS.dark.surface,
  },
});
