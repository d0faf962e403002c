import {useQueryClient} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {reloadIfOutdated} from '../device/upgrades';
import {useConnection} from '../store/connection';
import {ClubMark} from './ClubMark';
import {ClubText} from './ClubText';
import {PillButton} from './PillButton';

/** Built from the plainest parts, since any other may be what failed. */
function CrashPage({resetErrorBoundary}: FallbackProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow justify-center gap-4 px-5 py-16">
      <View role="alert" className="items-center gap-3">
        <ClubMark size={64} />
        <ClubText kind="title" role="heading" centred>
          {t('crash.title')}
        </ClubText>
        <ClubText tone="muted" centred>
          {t('crash.hint')}
        </ClubText>
      </View>
      <PillButton label={t('common.toHome')} onPress={resetErrorBoundary} />
    </ScrollView>
  );
}

/** A screen that throws gives a page with a way back, not a blank one. */
export function CrashBoundary({children}: {children: ReactNode}): ReactNode {
  const queries = useQueryClient();
  const startAfresh = (): void => {
    // A reply may be the cause. With no signal, the stored ones are all there is.
    if (!useConnection.getState().offline) {
      queries.clear();
    }
    void reloadIfOutdated({asked: true});
  };
  return (
    <ErrorBoundary FallbackComponent={CrashPage} onReset={startAfresh}>
      {children}
    </ErrorBoundary>
  );
}
