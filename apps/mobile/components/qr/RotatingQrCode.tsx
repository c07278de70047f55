import { TIME_STEP_MS } from '@cocuyo/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { SECOND_MS, useServerTime, useTheme, useTranslation } from '../../hooks';
import { Button } from '../buttons/Button';
import { Column, Row } from '../layout/Flex';
import { Icon } from '../typography/Icon';
import { Text } from '../typography/Text';
import { QrCode, QrFrame } from './QrCode';
import { useRotatingPayload } from './useRotatingPayload';

interface RotatingQrCodeProps {
  /** The namespace in the secret storage that holds the secret of `itemId`. */
  secretNamespace: string;
  itemId: string;
  /** Wraps the signed payload, for a kind of code that has a prefix. */
  formatPayload?: (payload: string) => string;
  /** Fetches the secret again, when it is missing. */
  onRetry: () => void;
}

function NextCodeIndicator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingMs = TIME_STEP_MS - (useServerTime(SECOND_MS).getTime() % TIME_STEP_MS);
  return (
    <Row>
      <View style={[styles.track, { backgroundColor: colors.mediaScrim }]}>
        <View
          style={[
            styles.progress,
            { backgroundColor: colors.onMedia, width: `${(100 * remainingMs) / TIME_STEP_MS}%` },
          ]}
        />
      </View>
      <Text variant="caption" color="onMedia" style={styles.seconds}>
        {t('qr.nextCode', { seconds: remainingMs / SECOND_MS })}
      </Text>
    </Row>
  );
}

/** A code for a `PassCard` that changes every 30 seconds and needs no network. */
export function RotatingQrCode({
  secretNamespace,
  itemId,
  formatPayload,
  onRetry,
}: RotatingQrCodeProps): ReactNode {
  const { t } = useTranslation();
  const payload = useRotatingPayload(secretNamespace, itemId);

  if (payload === null) {
    return (
      <QrFrame>
        <Icon name="cloud-download-outline" size={48} color="onMedia" />
        <Text color="onMedia" align="center">
          {t('qr.missingSecret')}
        </Text>
        <Button variant="onMedia" size="compact" label={t('common.retry')} onPress={onRetry} />
      </QrFrame>
    );
  }
  return (
    <Column>
      {payload ? <QrCode payload={formatPayload?.(payload) ?? payload} /> : <QrFrame />}
      <NextCodeIndicator />
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: RADIUS.pill },
  progress: { height: 5, borderRadius: RADIUS.pill },
  seconds: { fontVariant: ['tabular-nums'] },
});
