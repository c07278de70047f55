import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks';

/** A translucent, bordered container without padding. */
export function Surface({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.surface, { backgroundColor: colors.panel, borderColor: colors.border }, style]}
      {...props}
    />
  );
}

/** A padded `Surface`. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  return <Surface style={[styles.panel, style]} {...props} />;
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/** Joins fields or `ListRow`s, with a divider between its direct children. */
export function Group({ children, ...props }: ViewProps): ReactNode {
  return (
    <Surface {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  panel: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.panelHorizontal,
    paddingVertical: SPACING.panelVertical,
  },
  divider: { height: StyleSheet.hairlineWidth },
});
