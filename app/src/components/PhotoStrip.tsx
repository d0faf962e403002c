import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, View} from 'react-native';
import {onServer} from '../services/api';

const HEIGHT_SHARE = 0.56;

/** A gym's photos, a swipe apart. */
export function PhotoStrip({urls}: {urls: string[]}): ReactNode {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const [furthest, setFurthest] = useState(0);
  const size = {width, height: width * HEIGHT_SHARE};
  if (urls.length === 0) {
    return null;
  }
  return (
    <View
      className="overflow-hidden rounded-card bg-card"
      // A browser measures a screen that lies under another as 0 by 0.
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}>
      <ScrollView
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({nativeEvent}) => {
          const place = nativeEvent.contentOffset.x / width;
          setShown(Math.round(place));
          setFurthest(Math.max(furthest, Math.ceil(place)));
        }}>
        {urls.map((url, index) => (
          <View key={url} style={size}>
            {/* On a weak signal, unseen photos would hold up the check-in. */}
            {index <= furthest && (
              <Image
                accessibilityLabel={t('branch.photo', {
                  number: index + 1,
                  total: urls.length,
                })}
                source={{uri: onServer(url)}}
                style={size}
              />
            )}
          </View>
        ))}
      </ScrollView>
      {urls.length > 1 && (
        <View className="absolute bottom-3 flex-row gap-1.5 self-center rounded-full bg-night/70 p-1.5">
          {urls.map((url, index) => (
            <View
              key={url}
              className={`h-1.5 rounded-full ${index === shown ? 'w-4 bg-lime' : 'w-1.5 bg-snow'}`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
