import {clubDate, clubTime} from '@boxing-club/contract/club-time';
import {
  doorAdmits,
  earlyEntryUntil,
  type OpeningTimes,
} from '@boxing-club/contract/hours';
import type {IndividualBooking} from '@boxing-club/contract/subjects/bookings';
import type {Pass} from '@boxing-club/contract/subjects/passes';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import Home2 from 'iconsax-react-native/dist/esm/Home2';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import Ticket from 'iconsax-react-native/dist/esm/Ticket';
import UserTick from 'iconsax-react-native/dist/esm/UserTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {ClubText} from '../../components/ClubText';
import {IconNote} from '../../components/IconNote';
import type {NearBranch} from '../../hooks/nearness';
import {dayAndTime} from '../../text/dates';
import {distanceInWords, sessionsInWords} from '../../text/phrases';

function OpenNote({times, now}: {times: OpeningTimes; now: number}): ReactNode {
  const {t} = useTranslation();
  if (!doorAdmits(times, now)) {
    const allDay = times.closedDates.includes(clubDate(now));
    const text = t(allDay ? 'choice.closedToday' : 'choice.closed');
    return <IconNote icon={Clock} text={text} />;
  }
  const opensAt = earlyEntryUntil(times, now);
  const text =
    opensAt === null
      ? t('choice.open')
      : t('choice.early', {time: clubTime(opensAt)});
  return <IconNote icon={TickCircle} tone="good" text={text} />;
}

interface Props {
  branch: NearBranch;
  now: number;
  pass: Pass | undefined;
  /** It holds a session, which may be the member's last. */
  booking: IndividualBooking | undefined;
  isHome: boolean;
  dimmed: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function BranchChoiceRow({
  branch,
  now,
  pass,
  booking,
  isHome,
  dimmed,
  disabled,
  onPress,
}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className={`gap-1 rounded-card border bg-row px-5 py-3 active:opacity-70 ${pass || booking ? 'border-violet' : 'border-row'} ${dimmed ? 'opacity-40' : ''}`}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <ClubText kind="label">{branch.name}</ClubText>
        {branch.metres !== null && (
          <ClubText kind="small" tone="muted">
            {distanceInWords(branch.metres)}
          </ClubText>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-3 gap-y-1">
        <OpenNote times={branch} now={now} />
        {pass && (
          <IconNote
            icon={Ticket}
            tone="price"
            text={sessionsInWords(pass.sessionsLeft)}
          />
        )}
        {booking && (
          <IconNote
            icon={UserTick}
            tone="price"
            text={t('choice.booking', {when: dayAndTime(booking.startsAt)})}
          />
        )}
        {isHome && <IconNote icon={Home2} text={t('branch.home')} />}
      </View>
    </Pressable>
  );
}
