// The loading, empty and error states.
import type {Icon} from 'iconsax-react-native';
import CloudCross from 'iconsax-react-native/dist/esm/CloudCross';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {usePalette} from '../hooks/palette';
import {failureInWords} from '../text/failures';
import {ClubText} from './ClubText';
import {Glyph} from './Glyph';
import {PillButton} from './PillButton';

export function Waiting({label}: {label?: string}): ReactNode {
  const {t} = useTranslation();
  const {ink} = usePalette();
  return (
    <View className="grow items-center justify-center gap-4 py-10">
      <ActivityIndicator
        size="large"
        color={ink}
        aria-label={label ?? t('common.loading')}
      />
      {label && (
        <ClubText kind="heading" centred>
          {label}
        </ClubText>
      )}
    </View>
  );
}

interface EmptyProps {
  icon: Icon;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function Empty({icon, title, hint, children}: EmptyProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-3 py-6">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-panel">
        <Glyph icon={icon} color="muted" size={32} filled />
      </View>
      <ClubText kind="heading" centred>
        {title}
      </ClubText>
      {hint && (
        <ClubText tone="muted" centred>
          {hint}
        </ClubText>
      )}
      {children}
    </View>
  );
}

interface LoadFailedProps {
  hint: string;
  onRetry: () => void;
}

export function LoadFailed({hint, onRetry}: LoadFailedProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Empty icon={CloudCross} title={t('failure.notLoaded')} hint={hint}>
      <PillButton look="outline" label={t('common.retry')} onPress={onRetry} />
    </Empty>
  );
}

interface LoadedProps<Data> {
  read: {
    data: Data | undefined;
    error: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Shows a read's last good reply whenever there is one, even after a failure. */
export function Loaded<Data>({read, children}: LoadedProps<Data>): ReactNode {
  if (read.data !== undefined) {
    return children(read.data);
  }
  return read.error && !read.isFetching ? (
    <LoadFailed hint={failureInWords(read.error)} onRetry={read.refetch} />
  ) : (
    <Waiting />
  );
}
