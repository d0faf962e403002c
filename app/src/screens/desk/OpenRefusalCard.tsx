import {livePassesOn} from '@boxing-club/contract/pass-rules';
import type {OpenRefusal} from '@boxing-club/contract/subjects/desk';
import {useNavigation} from '@react-navigation/native';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import Flag from 'iconsax-react-native/dist/esm/Flag';
import Profile from 'iconsax-react-native/dist/esm/Profile';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubText} from '../../components/ClubText';
import {FailureNote} from '../../components/ErrorNote';
import {IconNote} from '../../components/IconNote';
import {RoundButton} from '../../components/RoundButton';
import {ServerButton} from '../../components/ServerButton';
import {WrappingColumn} from '../../components/WrappingColumn';
import {useDismissRefusal, useIsSwitchedOff} from '../../hooks/desk';
import type {AtBranch} from '../../navigation/params/atBranch';
import {serverToday} from '../../store/serverClock';
import {dateAndTime, dateOf, timeOf} from '../../text/dates';
import {factLine, nameInWords, tenge} from '../../text/phrases';
import {ButtonRow} from '../../components/ButtonRow';
import {refusalInWords} from './refusalInWords';
import {remediesFor, type Remedy} from './remedies';

interface Props extends AtBranch {
  refusal: OpenRefusal;
}

function RemedyButton({
  remedy,
  likeliest,
  branchId,
  refusal: {userId, memberName, phone},
}: Props & {remedy: Remedy; likeliest: boolean}): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const person = {userId, memberName, phone};
  const button = (label: string, onPress: () => void): ReactNode => (
    <ServerButton
      small
      look={likeliest ? 'main' : 'outline'}
      label={label}
      onPress={onPress}
    />
  );
  switch (remedy.kind) {
    case 'checkIn':
      return button(t('desk.checkIn'), () =>
        navigate('ManualCheckIn', {branchId, person}),
      );
    case 'takeCash':
      return button(
        t('desk.takeCash', {amount: tenge(remedy.order.amountKzt)}),
        () => navigate('TakeCash', {order: remedy.order}),
      );
    case 'sell':
      return button(t('desk.sell'), () =>
        navigate('Sell', {branchId, contact: person}),
      );
    case 'correct':
      return button(t('desk.correct'), () =>
        navigate('CorrectPass', {passId: remedy.pass.id, memberName}),
      );
  }
}

/** Someone whom the door has turned away, and what would let them in. */
export function OpenRefusalCard({refusal, branchId}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dismissing = useDismissRefusal();
  const today = serverToday();
  const remedies = useIsSwitchedOff(branchId)
    ? []
    : remediesFor(refusal, today);
  const isRescan = refusal.reason === 'already_checked_in';
  const hasPassNow =
    ['no_valid_pass', 'wrong_branch'].includes(refusal.reason) &&
    livePassesOn(refusal.passes, today).length > 0;
  const when = dateOf(refusal.at) === today ? timeOf : dateAndTime;
  const name = nameInWords(refusal);
  return (
    <View
      role="group"
      aria-label={name}
      className={`gap-3 rounded-card border-2 bg-panel p-4 ${isRescan ? 'border-warning' : 'border-error'}`}>
      <View className="flex-row flex-wrap items-center gap-2">
        <WrappingColumn>
          <ClubText kind="label">{factLine(when(refusal.at), name)}</ClubText>
          <IconNote
            tone={isRescan ? 'caution' : 'bad'}
            icon={isRescan ? Flag : CloseCircle}
            text={refusalInWords(refusal)}
          />
          {hasPassNow && (
            <IconNote tone="good" icon={TickCircle} text={t('desk.canEnter')} />
          )}
        </WrappingColumn>
        <RoundButton
          icon={Profile}
          label={t('desk.memberCard')}
          onPress={() =>
            navigation.navigate('DeskMember', {branchId, person: refusal})
          }
        />
      </View>
      <FailureNote error={dismissing.error} />
      <ButtonRow>
        {remedies.map((remedy, index) => (
          <RemedyButton
            key={remedy.kind}
            {...{remedy, refusal, branchId}}
            likeliest={index === 0}
          />
        ))}
        <ServerButton
          small
          look="outline"
          label={t('desk.dismiss')}
          busy={dismissing.isPending}
          onPress={() =>
            dismissing.mutate({id: branchId, refusalId: refusal.id})
          }
        />
      </ButtonRow>
    </View>
  );
}
