import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import appIcon from '../../assets/images/icon.png';
import { RADIUS } from '../../constants/theme';
import { Row, Text } from '../ui';

export function BrandMark(): ReactNode {
  return (
    <Row>
      <Image source={appIcon} style={styles.icon} />
      <Text variant="headline">Cocuyo</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { width: 44, height: 44, borderRadius: RADIUS.small },
});
