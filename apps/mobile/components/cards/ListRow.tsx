import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { Touchable } from '../buttons/Touchable';
import { Fill, SplitRow } from '../layout/Flex';
import { Icon, type IconName } from '../typography/Icon';
import { Text } from '../typography/Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Moves under the title when both do not fit on one line. */
  value?: string | ReactElement;
  color?: 'accent' | 'error';
  /** Replaces the chevron of a tappable row; `null` removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row of a `Group`. */
export function ListRow({
  title,
  subtitle,
  icon,
  value,
  color,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <Fill>
        <SplitRow>
          <View style={rowStyles.text}>
            <Text color={color}>{title}</Text>
            {subtitle ? (
              <Text variant="secondary" color="secondaryText">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {typeof value === 'string' ? <Text color="secondaryText">{value}</Text> : value}
        </SplitRow>
      </Fill>
      {onPress && trailing === undefined ? (
        <Icon name="chevron-right" color="secondaryText" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={rowStyles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control. The native switch only displays `isOn`. */
export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={rowStyles.switchIndicator}>
            <Switch value={isOn} color={colors.accentFill} />
          </View>
        }
      />
    </Touchable>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    minHeight: 54,
    paddingHorizontal: SPACING.panelHorizontal,
    paddingVertical: 10,
  },
  switchIndicator: { pointerEvents: 'none' },
  text: { flexShrink: 1 },
});
