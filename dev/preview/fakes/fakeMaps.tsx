import type { Coordinates } from '@cocuyo/core';
import { Icon, Touchable } from '@cocuyo/mobile/components/ui';
import { VENUE_CATEGORY_ICONS } from '@cocuyo/mobile/components/venues/venueFormatting';
import { COLORS } from '@cocuyo/mobile/constants/theme';
import type { Maps, MapViewProps } from '@cocuyo/mobile/services/device/maps';
import { type PointerEvent, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { MapBackground } from './MapBackground';

const MARKER_SIZE = 34;
const USER_DOT_SIZE = 18;

/** Draws the markers at their true relative positions. Dragging moves the map. */
function MapView(props: MapViewProps): ReactNode {
  const { initialRegion, markers, selectedMarkerId, userCoordinates, colorScheme } = props;
  const colors = COLORS[colorScheme];
  const pointsPerDegree = useWindowDimensions().width / initialRegion.spanDegrees;
  const [offset, setOffset] = useState({ x: 0, y: 0 });

  function getPosition({ lat, lng }: Coordinates): ViewStyle {
    return {
      left: (lng - initialRegion.lng) * pointsPerDegree + offset.x,
      top: (initialRegion.lat - lat) * pointsPerDegree + offset.y,
    };
  }

  function handlePointerMove({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons === 1) setOffset(({ x, y }) => ({ x: x + movementX, y: y + movementY }));
  }

  function reportCenter(): void {
    props.onCenterChange({
      lat: initialRegion.lat + offset.y / pointsPerDegree,
      lng: initialRegion.lng - offset.x / pointsPerDegree,
    });
  }

  return (
    <div
      onPointerMove={handlePointerMove}
      onPointerUp={reportCenter}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'clip',
        cursor: 'grab',
        touchAction: 'none',
        userSelect: 'none',
      }}
    >
      <MapBackground colorScheme={colorScheme} offset={offset} />
      <View style={styles.center}>
        {userCoordinates && <View style={[styles.userDot, getPosition(userCoordinates)]} />}
        {markers.map((marker) => {
          const isSelected = marker.id === selectedMarkerId;
          return (
            <Touchable
              key={marker.id}
              aria-label={marker.name}
              onPress={() => props.onMarkerPress(marker.id)}
              style={[
                styles.marker,
                getPosition(marker),
                { backgroundColor: isSelected ? colors.text : colors.accentFill },
                isSelected && styles.selectedMarker,
              ]}
            >
              <Icon
                name={VENUE_CATEGORY_ICONS[marker.category]}
                size={17}
                color={isSelected ? 'background' : 'onAccent'}
              />
            </Touchable>
          );
        })}
      </View>
    </div>
  );
}

export const fakeMaps: Maps = { isAvailable: () => true, MapView };

function createDiscStyle(size: number): ViewStyle {
  return {
    position: 'absolute',
    width: size,
    height: size,
    margin: -size / 2,
    borderRadius: size / 2,
    borderWidth: 2.5,
    borderColor: '#FFFFFF',
  };
}

const styles = StyleSheet.create({
  center: { position: 'absolute', left: '50%', top: '50%' },
  marker: {
    ...createDiscStyle(MARKER_SIZE),
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.35)',
  },
  selectedMarker: { zIndex: 1, transform: [{ scale: 1.25 }] },
  userDot: {
    ...createDiscStyle(USER_DOT_SIZE),
    backgroundColor: '#2F7CF6',
    boxShadow: '0 0 0 12px rgba(47, 124, 246, 0.2)',
  },
});
