import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';

// The largest kinds stop growing early, so that a long word still fits a line.
const KINDS = {
  figure: 'font-strong text-[56px] leading-[64px]',
  title:
    'font-strong text-2xl web:text-[length:min(1.5rem,32px)] web:leading-tight',
  heading:
    'font-strong text-lg web:text-[length:min(1.125rem,28px)] web:leading-snug',
  label: 'font-strong text-base',
  body: 'font-regular text-base',
  small: 'font-regular text-sm',
  clock: 'font-strong text-[24px] leading-[32px]',
  tab: 'font-strong text-[14px] leading-[20px]',
};

const MOST_GROWTH: Partial<Record<keyof typeof KINDS, number>> = {
  figure: 1,
  title: 1.35,
  heading: 1.55,
  clock: 1,
  tab: 1,
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  inverse: 'text-inverse',
  price: 'text-price',
  good: 'text-good',
  caution: 'text-caution',
  bad: 'text-bad',
  night: 'text-night',
  snow: 'text-snow',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: Tone;
  centred?: boolean;
}

export function ClubText({
  kind = 'body',
  tone = 'ink',
  centred = false,
  className = '',
  ...rest
}: Props): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[kind]}
      className={`max-w-full ${KINDS[kind]} ${TONES[tone]} ${centred ? 'text-center' : ''} ${className}`}
      {...rest}
    />
  );
}
