import type {Notice} from '@boxing-club/contract/subjects/notices';
import type {User} from '@boxing-club/contract/subjects/users';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {lazyPart} from '../components/lazyPart';
import {Page} from '../components/Page';
import {Loaded} from '../components/states';
import {ToastHost, flashNotice} from '../components/toasts';
import {isStaff, useAccount} from '../hooks/account';
import {useNoticeSync} from '../hooks/notices';
import {usePalette} from '../hooks/palette';
import {followServer} from '../services/following';
import {useArea} from '../store/area';
import {browserHistory} from './browserHistory';
import {MemberNavigator} from './MemberNavigator';
import {SetupNavigator} from './SetupNavigator';

const NAVIGATORS = {
  setup: SetupNavigator,
  member: MemberNavigator,
  staff: lazyPart(() => import('./StaffNavigator').then(m => m.StaffNavigator)),
};

const toastNotice = ({title}: Notice): void => flashNotice(title);

function NoticeToasts(): ReactNode {
  useNoticeSync(toastNotice);
  return <ToastHost />;
}

function Areas({user}: {user: User}): ReactNode {
  const {t} = useTranslation();
  const {page} = usePalette();
  const staffChoice = useArea(choices => choices.area);
  // A new theme would draw every navigator again.
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [page],
  );

  // Staff need no home branch: a new club's owner has none to choose from.
  const unfinished = !user.consentAt || (!user.homeBranchId && !isStaff(user));
  const area = unfinished ? 'setup' : isStaff(user) ? staffChoice : 'member';
  const Navigator = NAVIGATORS[area];
  return (
    <>
      <NavigationContainer
        key={area}
        linking={browserHistory}
        documentTitle={{formatter: () => t('appName')}}
        theme={theme}>
        <Navigator />
      </NavigationContainer>
      <NoticeToasts />
    </>
  );
}

/** All that a signed-in person sees. */
export function AccountNavigator(): ReactNode {
  const account = useAccount();
  const queries = useQueryClient();
  useEffect(() => followServer(queries), [queries]);
  return account.data ? (
    <Areas user={account.data} />
  ) : (
    <Page>
      <Loaded read={account}>{() => null}</Loaded>
    </Page>
  );
}
