import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, type Tone, TONES } from '../../constants/theme';
import { useAnnouncement, useTheme } from '../../hooks';
import { Fill, Row } from '../layout/Flex';
import { Icon, type IconName } from '../typography/Icon';
import { Text } from '../typography/Text';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  success: 'check-circle-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** An inline message. An error is also announced to screen readers. */
export function Notice(props: NoticeProps): ReactNode {
  useAnnouncement(props.tone === 'error' ? props.message : undefined);
  return <NoticeContent {...props} />;
}

export function NoticeContent({ message, tone = 'neutral', icon }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row
      accessible
      role={tone === 'error' ? 'alert' : undefined}

      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'}
        size={20}
        color={foreground}
      />
      <Fill>
        <Text variant="label" color={foreground}>
          {message}
        </Text>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.panelHorizontal,
    paddingVertical: SPACING.medium,
  },
});
