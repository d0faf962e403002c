import type {Pass} from '@boxing-club/contract/subjects/passes';
import Warning2 from 'iconsax-react-native/dist/esm/Warning2';
import {useId, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {ClubText} from '../../components/ClubText';
import {Glow} from '../../components/Glow';
import {IconNote} from '../../components/IconNote';
import {usePalette} from '../../hooks/palette';
import {endsSoon} from '../../hooks/passes';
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
      onLayout={event => setSize(event.nativeEvent.layout)}>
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

function Balance({pass}: {pass: Pass}): ReactNode {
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
      {endsSoon(pass) ? (
        <IconNote tone="caution" icon={Warning2} text={until} />
      ) : (
        <ClubText kind="small">{until}</ClubText>
      )}
    </>
  );
}

/** Home's hero card. Its border turns orange when the pass is about to end. */
export function PassCard({pass}: {pass: Pass | undefined}): ReactNode {
  const {t} = useTranslation();
  const {violet, warning} = usePalette();
  return (
    <View
      testID="pass-card"
      className="min-h-24 justify-center gap-1 overflow-hidden rounded-card bg-panel p-5">
      <GlowingFrame color={pass && endsSoon(pass) ? warning : violet} />
      {pass ? (
        <Balance pass={pass} />
      ) : (
        <ClubText kind="heading">{t('pass.none')}</ClubText>
      )}
    </View>
  );
}
