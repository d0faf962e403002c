export type Coordinates = {lat: number; lng: number};

export interface NamedPlace extends Coordinates {
  name: string;
}

export interface GooglePinsMapProps {
  /** Used on the web. The phones' key is built into the app. */
  apiKey: string;
  pins: (NamedPlace & {id: string})[];
  onPinPress?: (id: string) => void;
}
