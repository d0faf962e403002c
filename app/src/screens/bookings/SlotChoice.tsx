import {livePassesOn} from '@boxing-club/contract/pass-rules';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chips} from '../../components/Chips';
import {ClubText} from '../../components/ClubText';
import {IconNote} from '../../components/IconNote';
import {ServerButton} from '../../components/ServerButton';
import {Loaded} from '../../components/states';
import {useFreeSlots} from '../../hooks/coaches';
import {usePasses} from '../../hooks/passes';
import {serverToday} from '../../store/serverClock';
import {dateInWords, dateOf, dayInWords, timeOf} from '../../text/dates';
import {factLine} from '../../text/phrases';

interface Props {
  coachId: string;
  branchId: string;
  busy: boolean;
  onRequest: (startsAt: string) => void;
  /** Why the last request failed, and the way on. */
  children: ReactNode;
}

/** The coach's free times, on the days that the member's passes here reach. */
export function SlotChoice({
  coachId,
  branchId,
  busy,
  onRequest,
  children,
}: Props): ReactNode {
  const {t} = useTranslation();
  const read = useFreeSlots(coachId, branchId);
  const passes =
    usePasses().data?.passes.filter(pass => pass.branchId === branchId) ?? [];
  const [pickedDay, setDay] = useState<string>();
  const [pickedStart, setStart] = useState<string>();

  const lastDay = livePassesOn(passes, serverToday()).at(-1)?.endsAt;
  const freeDays = [...new Set(read.data?.map(slot => dateOf(slot.startsAt)))];
  const days = freeDays.filter(each => !lastDay || each <= lastDay);
  const day = days.find(each => each === pickedDay) ?? days[0];
  const slots = read.data?.filter(slot => dateOf(slot.startsAt) === day) ?? [];
  const startsAt = slots.find(slot => slot.startsAt === pickedStart)?.startsAt;
  const [payer] = livePassesOn(passes, day ?? serverToday());

  return (
    <>
      <Loaded read={read}>
        {() =>
          day ? (
            <>
              <Chips
                inRow
                label={t('fact.date')}
                options={days.map(value => ({value, label: dayInWords(value)}))}
                chosen={day}
                onPick={setDay}
              />
              <Chips
                label={t('fact.time')}
                options={slots.map(slot => ({
                  value: slot.startsAt,
                  label: factLine(
                    timeOf(slot.startsAt),
                    t('unit.minutes', {count: slot.durationMin}),
                  ),
                }))}
                chosen={startsAt}
                onPick={setStart}
              />
            </>
          ) : (
            <ClubText tone="muted">{t('booking.noSlots')}</ClubText>
          )
        }
      </Loaded>
      {lastDay && days.length < freeDays.length && (
        <IconNote
          text={t('booking.untilPassEnds', {date: dateInWords(lastDay)})}
        />
      )}
      <View className="mt-auto gap-2">
        {payer?.sessions !== null && <IconNote text={t('booking.terms')} />}
        {children}
        <ServerButton
          label={t('booking.request')}
          disabled={!startsAt}
          busy={busy}
          onPress={() => startsAt && onRequest(startsAt)}
        />
      </View>
    </>
  );
}
