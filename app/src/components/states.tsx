// The loading, empty and error states.
import type {Icon} from 'iconsax-react-native';
import CloudCross from 'iconsax-react-native/dist/esm/CloudCross';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {usePalette} from '../hooks/palette';
import {refusalIn} from '../services/api';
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
    isFetched?: boolean;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** The server has taken the thing away, so its last reply is no longer true. */
const isWithdrawn = (error: unknown): boolean =>
  ['forbidden', 'not_found'].includes(refusalIn(error)?.reason ?? '');

/** Shows a read's last good reply whenever there is one, even after a failure. */
export function Loaded<Data>({read, children}: LoadedProps<Data>): ReactNode {
  // A failed read is asked again and again, and forgets its error meanwhile.
  const [failure, setFailure] = useState<unknown>(null);
  if (!read.isFetching && (read.error ?? null) !== failure) {
    setFailure(read.error ?? null);
  }
  if (read.data !== undefined && !isWithdrawn(read.error)) {
    return children(read.data);
  }
  const retry = (): void => {
    read.refetch();
    setFailure(null);
  };
  return failure && read.isFetched !== false ? (
    <LoadFailed hint={failureInWords(failure)} onRetry={retry} />
  ) : (
    <Waiting />
  );
}
