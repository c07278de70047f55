import { Pressable, View } from 'react-native';
import { createTestPermission } from './testCamera';

export const MAP_TEST_ID = 'map';
export const DATE_TIME_PICKER_TEST_ID = 'dateTimePicker';

/** The permission starts undetermined. A test sets `status` and `coordinates`. */
export function createTestLocation() {
  return {
    ...createTestPermission(),
    status: 'undetermined',
    coordinates: null,
    async getCoordinates() {
      return this.coordinates;
    },
  };
}

export function createTestMaps() {
  return {
    isAvailable: () => true,
    MapView: (props) => (
      <View testID={MAP_TEST_ID} {...props}>
        {props.markers.map(({ id, name }) => (
          <Pressable
            key={id}
            role="button"
            aria-label={`Marker: ${name}`}
            onPress={() => props.onMarkerPress(id)}
          />
        ))}
      </View>
    ),
  };
}

export const testDateTimePicker = {
  Picker: (props) => <View testID={DATE_TIME_PICKER_TEST_ID} {...props} />,
};
