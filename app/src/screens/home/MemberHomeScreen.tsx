import type {BranchDetail} from '@boxing-club/contract/subjects/branches';
import type {Pass} from '@boxing-club/contract/subjects/passes';
import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import Location from 'iconsax-react-native/dist/esm/Location';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import UserTick from 'iconsax-react-native/dist/esm/UserTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ButtonRow} from '../../components/ButtonRow';
import {LinkCard} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {PhotoStrip} from '../../components/PhotoStrip';
import {PillButton} from '../../components/PillButton';
import {Section} from '../../components/Section';
import {ServerButton} from '../../components/ServerButton';
import {Loaded} from '../../components/states';
import {TabPage} from '../../components/TabPage';
import {TrainingCard} from '../../components/TrainingCard';
import {useMe} from '../../hooks/account';
import {useBranch, useBranches} from '../../hooks/branches';
import {useWaitingOrders} from '../../hooks/orders';
import {livePasses, usePasses} from '../../hooks/passes';
import {useCalendarMonth, useNextTraining} from '../../hooks/trainings';
import {useOffline} from '../../store/connection';
import {serverToday} from '../../store/serverClock';
import {hoursToday} from '../../text/dates';
import {CheckInBar} from './CheckInBar';
import {LeftAttemptCard} from './LeftAttemptCard';
import {PassSummary} from './PassSummary';
import {WaitingOrderCard} from './WaitingOrderCard';

function BranchHeading({
  branch,
}: {
  branch: BranchDetail | undefined;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      {branch && (
        <View className="max-w-full">
          <ClubText kind="title" role="heading">
            {branch.name}
          </ClubText>
          <ClubText kind="small" tone="muted">
            {branch.active ? hoursToday(branch) : t('branch.inactive')}
          </ClubText>
        </View>
      )}
      <PillButton
        small
        look="outline"
        label={t('branch.change')}
        onPress={() => navigation.navigate('BranchPicker')}
      />
    </View>
  );
}

/** Where a pass can pay for a booking, the home branch first. Never a closed gym. */
function useBranchToBookAt(
  homeBranchId: string,
  passes: Pass[] = [],
): string | undefined {
  const branches = useBranches().data;
  const paidAt = livePasses(passes).map(pass => pass.branchId);
  return [
    ...paidAt.filter(id => id === homeBranchId),
    ...paidAt,
    homeBranchId,
  ].find(id => branches?.find(branch => branch.id === id)?.active !== false);
}

function HomeContent({branchId}: {branchId: string}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const branch = useBranch(branchId).data;
  const passes = usePasses();
  const bookAt = useBranchToBookAt(branchId, passes.data?.passes);
  const offline = useOffline();
  const orders = useWaitingOrders().data;
  const training = useNextTraining().data?.training;
  // Read now, so that the calendar has something to show with no signal.
  useCalendarMonth(serverToday().slice(0, 7));
  return (
    <>
      <BranchHeading branch={branch} />
      <Loaded read={passes}>
        {held => <PassSummary {...held} homeBranchId={branchId} />}
      </Loaded>
      {orders?.map(order => (
        <WaitingOrderCard key={order.id} order={order} />
      ))}
      <ButtonRow>
        {branch?.active !== false && (
          <ServerButton
            className="grow"
            look="outline"
            icon={Ticket}
            label={t('buy.action')}
            onPress={() => navigation.navigate('Buy', {branchId})}
          />
        )}
        <PillButton
          className="grow"
          look="outline"
          icon={Calendar}
          label={t('nav.calendar')}
          onPress={() => navigation.navigate('Calendar')}
        />
      </ButtonRow>
      {training && (
        <Section title={t('home.nextTraining')}>
          <TrainingCard training={training} />
        </Section>
      )}
      <PhotoStrip key={branchId} urls={branch?.photoUrls ?? []} />
      <LinkCard
        icon={Location}
        title={t('home.aboutBranch')}
        lines={[t('home.aboutBranchHint')]}
        onPress={() => navigation.navigate('Branch', {branchId})}
      />
      {bookAt && (
        <LinkCard
          icon={UserTick}
          title={t('booking.title')}
          lines={[t('home.bookHint')]}
          disabled={offline}
          onPress={() =>
            navigation.navigate('BookTraining', {branchId: bookAt})
          }
        />
      )}
    </>
  );
}

export function MemberHomeScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {homeBranchId} = useMe();
  // Read now, so that the club-wide code's list opens at once.
  useBranches();
  return (
    <TabPage pinned={<CheckInBar />}>
      <LeftAttemptCard />
      {homeBranchId ? (
        <HomeContent branchId={homeBranchId} />
      ) : (
        <LinkCard
          icon={Location}
          title={t('branch.pickTitle')}
          onPress={() => navigation.navigate('BranchPicker')}
        />
      )}
    </TabPage>
  );
}
