import type {Icon} from 'iconsax-react-native';
import {useEffect, type ReactNode} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {announce} from '../device/announce';
import {useArrival} from '../hooks/motion';
import {usePalette} from '../hooks/palette';
import {ClubText} from './ClubText';
import {Glow} from './Glow';
import {Glyph} from './Glyph';

const MOODS = {
  good: {glow: 'success', tone: 'good'},
  caution: {glow: 'warning', tone: 'caution'},
  bad: {glow: 'error', tone: 'bad'},
  plain: {glow: 'line', tone: 'ink'},
} as const;

export type Mood = keyof typeof MOODS;

interface Props {
  mood: Mood;
  icon: Icon;
  title: string;
  /** What it means, or what to do now. */
  advice?: string;
  /** Further facts that a screen reader says with the title. */
  spoken?: string;
  children?: ReactNode;
}

/** An outcome: an icon astride the card's top edge, and a glow under it. */
export function ResultCard({
  mood,
  icon,
  title,
  advice,
  spoken,
  children,
}: Props): ReactNode {
  const {glow, tone} = MOODS[mood];
  const color = usePalette()[glow];
  // Only the light and the icon arrive: the words are there from the first frame.
  const arrival = useArrival(true, {onMount: true});
  const speech = [title, advice, spoken].filter(Boolean).join('. ');
  useEffect(() => announce(speech), [speech]);
  return (
    <View className="grow justify-center pt-6">
      <View>
        <View className="gap-4 overflow-hidden rounded-card border border-edge bg-card px-4 pb-6 pt-11">
          <Animated.View
            aria-hidden
            style={[StyleSheet.absoluteFill, {opacity: arrival}]}>
            <Svg width="100%" height="100%">
              <Glow
                color={color}
                strength={0.6}
                cx="50%"
                cy="0%"
                rx={160}
                ry={84}
              />
              <Glow
                color={color}
                strength={0.3}
                cx="50%"
                cy="100%"
                rx={90}
                ry={28}
              />
            </Svg>
          </Animated.View>
          <View className="gap-2">
            <ClubText kind="title" tone={tone} role="heading" centred>
              {title}
            </ClubText>
            {advice && <ClubText centred>{advice}</ClubText>}
          </View>
          {children}
        </View>
        <View className="absolute -top-[26px] h-[52px] w-[52px] items-center justify-center self-center rounded-full border border-edge bg-panel">
          <Animated.View style={{transform: [{scale: arrival}]}}>
            <Glyph icon={icon} color={tone} size={34} filled />
          </Animated.View>
        </View>
      </View>
    </View>
  );
}

/** More characters than this do not fit a 320 px screen at the figure's size. */
const LONGEST_FIGURE = 6;

interface FigureProps {
  figure: string;
  caption: string;
}

/** The one number of a result, large enough to read at arm's length. */
export function LargeFigure({figure, caption}: FigureProps): ReactNode {
  return (
    <View accessible>
      <ClubText
        kind={figure.length > LONGEST_FIGURE ? 'title' : 'figure'}
        centred>
        {figure}
      </ClubText>
      <ClubText tone="muted" centred>
        {caption}
      </ClubText>
    </View>
  );
}
