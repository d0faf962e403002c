import {
  useEffect,
  useReducer,
  useState,
  type ComponentType,
  type FC,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {reloadIfOutdated} from '../device/upgrades';
import {LoadFailed, Waiting} from './states';

export type LazyPart<Props> = FC<Props> & {
  /** Fetches the code ahead of need. It never rejects. */
  preload: () => Promise<void>;
};

interface StandInProps {
  /** The state to show in the missing part's place. */
  children: ReactNode;
}

/**
 * A component whose code is fetched on first use. Unlike `React.lazy`, it can
 * try again after a lost connection, and a preloaded part shows in the same
 * render, with no Suspense delay.
 */
export function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Frame?: ComponentType<StandInProps & Omit<Props, 'children'>>,
): LazyPart<Props> {
  let Part: ComponentType<Props> | undefined;
  const preload = async (): Promise<void> => {
    Part ??= await load().catch(() => Part);
  };

  function Lazy(props: Props): ReactNode {
    const {t} = useTranslation();
    const [failed, setFailed] = useState(false);
    const [, render] = useReducer((renders: number) => renders + 1, 0);
    const missing = !Part;
    useEffect(() => {
      if (missing && !failed) {
        void preload().then(() => (Part ? render() : setFailed(true)));
      }
    }, [missing, failed]);
    useEffect(() => {
      if (failed) {
        // The server may have been upgraded, and no longer have this build's files.
        void reloadIfOutdated();
      }
    }, [failed]);
    const retry = (): void => {
      setFailed(false);
      void reloadIfOutdated({asked: true});
    };

    if (Part) {
      return <Part {...props} />;
    }
    const state = failed ? (
      <LoadFailed hint={t('failure.offline')} onRetry={retry} />
    ) : (
      <Waiting />
    );
    return Frame ? <Frame {...props}>{state}</Frame> : state;
  }

  return Object.assign(Lazy, {preload});
}
