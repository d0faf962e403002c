import type {Pass} from '@boxing-club/contract/subjects/passes';
import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import Warning2 from 'iconsax-react-native/dist/esm/Warning2';
import {useId, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {ClubText} from '../../components/ClubText';
import {Glow} from '../../components/Glow';
import {Glyph} from '../../components/Glyph';
import {IconNote} from '../../components/IconNote';
import {usePalette} from '../../hooks/palette';
import {dateInWords} from '../../text/dates';
import {factLine} from '../../text/phrases';

const RADIUS = 24;

function GlowingFrame({color}: {color: string}): ReactNode {
  const id = useId();
  const [{width, height}, setSize] = useState({width: 2, height: 2});
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent: {layout}}) => {
        // A browser measures a screen that lies under another as 0 by 0.
        if (layout.width > 0) {
          setSize(layout);
        }
      }}>
      <Svg width={width} height={height}>
        <Glow
          color={color}
          strength={0.45}
          cx="100%"
          cy="0%"
          rx={170}
          ry={130}
        />
        <Glow
          color={color}
          strength={0.25}
          cx="0%"
          cy="100%"
          rx={130}
          ry={60}
        />
        <Defs>
          <LinearGradient id={id} x1="1" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={color} />
            <Stop offset={0.55} stopColor={color} stopOpacity={0.15} />
            <Stop offset={1} stopColor={color} stopOpacity={0.7} />
          </LinearGradient>
        </Defs>
        <Rect
          x={0.75}
          y={0.75}
          width={width - 1.5}
          height={height - 1.5}
          rx={RADIUS}
          fill="none"
          stroke={`url(#${id})`}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

function Balance({pass, ending}: {pass: Pass; ending: boolean}): ReactNode {
  const {t} = useTranslation();
  const until = t('pass.validUntil', {date: dateInWords(pass.endsAt)});
  return (
    <>
      <ClubText kind="small" tone="muted">
        {factLine(pass.title, pass.branchName)}
      </ClubText>
      {pass.sessionsLeft === null ? (
        <ClubText kind="title" className="py-3">
          {t('pass.unlimited')}
        </ClubText>
      ) : (
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
          <ClubText kind="figure">{pass.sessionsLeft}</ClubText>
          <ClubText kind="label">
            {t('pass.leftCaption', {count: pass.sessionsLeft})}
          </ClubText>
        </View>
      )}
      {ending ? (
        <IconNote tone="caution" icon={Warning2} text={until} />
      ) : (
        <ClubText kind="small">{until}</ClubText>
      )}
    </>
  );
}

interface Props {
  pass: Pass | null;
  /** The pass is about to end, and no other follows it. */
  ending: boolean;
  /** What stands in place of a pass. */
  emptyTitle: string;
  /** Opens the statement, where there is one. */
  onPress?: () => void;
  children: ReactNode;
}

const FRAME =
  'min-h-24 justify-center gap-1 overflow-hidden rounded-card bg-panel p-5';

/** Home's hero card. Its border turns orange when the pass is about to end. */
export function PassCard({
  pass,
  ending,
  emptyTitle,
  onPress,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  const {violet, warning} = usePalette();
  const content = (
    <>
      <GlowingFrame color={ending ? warning : violet} />
      {pass ? (
        <Balance pass={pass} ending={ending} />
      ) : (
        <ClubText kind="heading">{emptyTitle}</ClubText>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      testID="pass-card"
      role="button"
      onPress={() => onPress()}
      className={`${FRAME} active:opacity-70`}>
      {content}
      <View className="flex-row items-center gap-1 self-end">
        <ClubText kind="small" tone="muted">
          {t('pass.statement')}
        </ClubText>
        <Glyph icon={ArrowRight2} color="muted" size={16} />
      </View>
    </Pressable>
  ) : (
    <View testID="pass-card" className={FRAME}>
      {content}
    </View>
  );
}
