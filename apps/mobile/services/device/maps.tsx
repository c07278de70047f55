import type { Coordinates, VenueCategory } from '@cocuyo/core';
import Constants from 'expo-constants';
import type { ComponentType, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { Marker } from 'react-native-maps';
import { COLORS, type ColorScheme } from '../../constants/theme';

// Android uses only the hue of a pin's color, so the selected pin differs in hue.
const SELECTED_PIN_COLOR = '#7B3FE4';

export interface MapMarker extends Coordinates {
  id: string;
  name: string;
  category: VenueCategory;
}

export interface MapRegion extends Coordinates {
  /** The map shows at least this many degrees of latitude and of longitude. */
  spanDegrees: number;
}

export interface MapViewProps {
  initialRegion: MapRegion;
  markers: MapMarker[];
  selectedMarkerId: string | undefined;
  userCoordinates: Coordinates | undefined;
  colorScheme: ColorScheme;
  onMarkerPress: (markerId: string) => void;
  onCenterChange: (center: Coordinates) => void;
}

export interface Maps {
  /** If false, rendering `MapView` crashes the app. */
  isAvailable(): boolean;
  /** Fills its parent. */
  MapView: ComponentType<MapViewProps>;
}

function MapView({
  initialRegion: { lat, lng, spanDegrees },
  markers,
  selectedMarkerId,
  userCoordinates,
  colorScheme,
  onMarkerPress,
  onCenterChange,
}: MapViewProps): ReactNode {
  return (
    <NativeMapView
      // Android reads `userInterfaceStyle` only when it creates the view.
      key={colorScheme}
      userInterfaceStyle={colorScheme}
      style={StyleSheet.absoluteFill}
      initialRegion={{
        latitude: lat,
        longitude: lng,
        latitudeDelta: spanDegrees,
        longitudeDelta: spanDegrees,
      }}
      showsUserLocation={userCoordinates !== undefined}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={({ latitude, longitude }) =>
        onCenterChange({ lat: latitude, lng: longitude })
      }
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          // Screen readers announce a pin's title; `accessibilityLabel` does not reach the pin.
          title={marker.name}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          pinColor={
            marker.id === selectedMarkerId ? SELECTED_PIN_COLOR : COLORS[colorScheme].accentFill
          }
          onPress={() => onMarkerPress(marker.id)}
        />
      ))}
    </NativeMapView>
  );
}

export const maps: Maps = {
  // Apple Maps needs no key. Google Maps throws a native exception without one.
  isAvailable: () =>
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
  MapView,
};
