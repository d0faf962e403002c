import InfoCircle from 'iconsax-react-native/dist/esm/InfoCircle';
import type {Icon} from 'iconsax-react-native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ClubText, type Tone} from './ClubText';
import {Glyph} from './Glyph';

interface Props {
  text: string;
  tone?: Tone;
  icon?: Icon;
}

/** A short note with an icon, so that its colour is never the only signal. */
export function IconNote({
  text,
  tone = 'muted',
  icon = InfoCircle,
}: Props): ReactNode {
  return (
    <View className="max-w-full flex-row items-start gap-2">
      <Glyph icon={icon} color={tone} size={20} />
      <ClubText kind="small" tone={tone} className="shrink">
        {text}
      </ClubText>
    </View>
  );
}
