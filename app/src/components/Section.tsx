import type {ReactNode} from 'react';
import {View} from 'react-native';
import {ClubText} from './ClubText';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="gap-3">
      <ClubText kind="heading" role="heading" aria-level={2}>
        {title}
      </ClubText>
      {children}
    </View>
  );
}
