import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {ClubText} from '../../components/ClubText';
import {usePalette} from '../../hooks/palette';

const CORNERS =
  'M2 24V14A12 12 0 0 1 14 2h10M76 2h10a12 12 0 0 1 12 12v10M98 76v10a12 12 0 0 1-12 12H76M24 98H14A12 12 0 0 1 2 86V76';

interface Props {
  /** Why the code in view is passed over. */
  refusal?: string;
  caption: string;
  /** A code has been read. */
  taken: boolean;
  busy: boolean;
}

export function Viewfinder({refusal, caption, taken, busy}: Props): ReactNode {
  const {lime, snow, error} = usePalette();
  return (
    // Taps go through to the camera, which focuses on them.
    <View
      pointerEvents="none"
      className="flex-1 items-center justify-center gap-6 px-5 pb-4 pt-20">
      <View aria-hidden className="h-[248px] w-[248px] shrink">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS}
            fill="none"
            stroke={taken ? lime : refusal ? error : snow}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View
        aria-live="polite"
        className="max-w-full flex-row items-center gap-3 rounded-card bg-night px-5 py-3">
        {busy && <ActivityIndicator aria-hidden color={lime} />}
        <View className="shrink gap-1">
          {refusal && (
            <ClubText kind="heading" tone="snow" centred>
              {refusal}
            </ClubText>
          )}
          <ClubText tone="snow" centred>
            {caption}
          </ClubText>
        </View>
      </View>
    </View>
  );
}
