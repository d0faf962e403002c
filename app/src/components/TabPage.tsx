import {useNavigation} from '@react-navigation/native';
import ArrowSwapHorizontal from 'iconsax-react-native/dist/esm/ArrowSwapHorizontal';
import Notification from 'iconsax-react-native/dist/esm/Notification';
import Profile from 'iconsax-react-native/dist/esm/Profile';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {isStaff, useMe} from '../hooks/account';
import {useNoticeList} from '../hooks/notices';
import {useArea} from '../store/area';
import {ClubMark} from './ClubMark';
import {ClubText} from './ClubText';
import {TABS_CLEARANCE} from './FloatingTabs';
import {Page, type PageProps} from './Page';
import {RoundButton} from './RoundButton';

function ClubHeader(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const me = useMe();
  const {area, switchArea} = useArea();
  const unread = useNoticeList().data?.some(notice => !notice.read);
  return (
    <View
      className="z-10 flex-row items-center gap-3 rounded-b-panel border-x border-b border-edge bg-panel px-5 pb-4"
      style={{paddingTop: top + 12}}>
      <View className="flex-1">
        <ClubMark size={48} />
      </View>
      {isStaff(me) && (
        <RoundButton
          icon={ArrowSwapHorizontal}
          label={t(area === 'staff' ? 'nav.toMember' : 'nav.toStaff')}
          onPress={switchArea}
        />
      )}
      <RoundButton
        icon={Notification}
        label={t(unread ? 'notices.titleUnread' : 'notices.title')}
        marked={unread}
        onPress={() => navigation.navigate('Notices')}
      />
      <RoundButton
        icon={Profile}
        label={t('profile.title')}
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
}

interface Props extends Omit<PageProps, 'header'> {
  title?: string;
}

/** A tab's page: under the club's header, and clear of the floating tab bar. */
export function TabPage({title, children, ...rest}: Props): ReactNode {
  return (
    <Page
      header={<ClubHeader />}
      clearance={TABS_CLEARANCE}
      refreshable
      {...rest}>
      {title && (
        <ClubText kind="title" role="heading">
          {title}
        </ClubText>
      )}
      {children}
    </Page>
  );
}
