import {APIProvider, Map as GoogleMap, Marker} from '@vis.gl/react-google-maps';
import type {CSSProperties, ReactElement} from 'react';
import {pinBounds} from './pinBounds';
import type {GooglePinsMapProps} from './placeTypes';

const FILL: CSSProperties = {position: 'absolute', inset: 0};

export function GooglePinsMap({
  apiKey,
  pins,
  onPinPress,
}: GooglePinsMapProps): ReactElement | null {
  const bounds = pinBounds(pins);
  return (
    bounds && (
      <APIProvider apiKey={apiKey}>
        <GoogleMap
          // Other pins need another view; the same pins keep the member's own.
          key={JSON.stringify(bounds)}
          style={FILL}
          defaultBounds={bounds}
          disableDefaultUI
          clickableIcons={false}>
          {pins.map(({id, name, lat, lng}) => (
            // `AdvancedMarker` would need a map ID as one more setting.
            <Marker
              key={id}
              title={name}
              position={{lat, lng}}
              onClick={() => onPinPress?.(id)}
            />
          ))}
        </GoogleMap>
      </APIProvider>
    )
  );
}
