import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {Marker, PROVIDER_GOOGLE} from 'react-native-maps';
import {pinBounds} from './pinBounds';
import type {GooglePinsMapProps} from './placeTypes';

/** Mount it only with a key: without one, Google's SDK crashes the app. */
export function GooglePinsMap({
  pins,
  onPinPress,
}: GooglePinsMapProps): ReactElement | null {
  const bounds = pinBounds(pins);
  return (
    bounds && (
      <MapView
        // Other pins need another view; the same pins keep the member's own.
        key={JSON.stringify(bounds)}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        toolbarEnabled={false}
        initialRegion={{
          latitude: (bounds.south + bounds.north) / 2,
          longitude: (bounds.west + bounds.east) / 2,
          latitudeDelta: bounds.north - bounds.south,
          longitudeDelta: bounds.east - bounds.west,
        }}>
        {pins.map(({id, name, lat, lng}) => (
          <Marker
            key={id}
            title={name}
            coordinate={{latitude: lat, longitude: lng}}
            onPress={() => onPinPress?.(id)}
          />
        ))}
      </MapView>
    )
  );
}
