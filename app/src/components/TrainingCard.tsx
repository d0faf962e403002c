import type {
  Training,
  TrainingKind,
} from '@boxing-club/contract/subjects/trainings';
import {useNavigation} from '@react-navigation/native';
import People from 'iconsax-react-native/dist/esm/People';
import UserTick from 'iconsax-react-native/dist/esm/UserTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {dayAndTime} from '../text/dates';
import {capitalised, factLine, trainingName} from '../text/phrases';
import {LinkCard} from './Card';
import {Glyph} from './Glyph';

/** A group's colour, and an individual session's, here and in the calendar. */
const BADGES = {
  group: {box: 'bg-lime', icon: People, color: 'night'},
  individual: {box: 'bg-violet', icon: UserTick, color: 'snow'},
} as const;

export function TrainingBadge({kind}: {kind: TrainingKind}): ReactNode {
  const {box, icon, color} = BADGES[kind];
  return (
    <View
      className={`h-11 w-11 items-center justify-center rounded-full ${box}`}>
      <Glyph icon={icon} color={color} size={22} filled />
    </View>
  );
}

export function TrainingCard({training}: {training: Training}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {kind, id, startsAt, coachName, branchName, status} = training;
  return (
    <LinkCard
      lead={<TrainingBadge kind={kind} />}
      title={capitalised(dayAndTime(startsAt))}
      lines={[
        factLine(
          trainingName(training),
          status && t(`booking.status.${status}`),
        ),
        factLine(coachName, branchName),
      ]}
      onPress={() =>
        kind === 'group'
          ? navigation.navigate('Group', {groupId: id})
          : navigation.navigate('Booking', {bookingId: id})
      }
    />
  );
}
