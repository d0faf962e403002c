import {Pressable, View, type ViewProps} from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** Keeps its props, so that a test can read the region from `google-map`. */
export default function MapView(props: ViewProps) {
  return <View testID="google-map" {...props} />;
}

export function Marker(props: {title: string; onPress: () => void}) {
  return (
    <Pressable role="button" aria-label={props.title} onPress={props.onPress} />
  );
}
