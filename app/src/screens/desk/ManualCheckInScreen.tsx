import {StackActions, useNavigation} from '@react-navigation/native';
import UserTick from 'iconsax-react-native/dist/esm/UserTick';
import {nanoid} from 'nanoid/non-secure';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {InnerPage} from '../../components/InnerPage';
import {PillButton} from '../../components/PillButton';
import {ServerButton} from '../../components/ServerButton';
import {Empty, Waiting} from '../../components/states';
import {useMe} from '../../hooks/account';
import {useSendManualCheckIn} from '../../hooks/checkIn';
import {type OpenedWith} from '../../navigation/screenParams';
import {isAdmission, isUnsettled, type Verdict} from '../../services/door';
import {nameInWords} from '../../text/phrases';
import {RetryButton} from '../door/RetryButton';
import {VerdictCard} from '../door/VerdictCard';

/** The desk's and the coach's check-in: the name first, then the door's verdict. */
export function ManualCheckInScreen({
  route,
}: OpenedWith<'ManualCheckIn'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {branchId, person} = route.params;
  const sendCheckIn = useSendManualCheckIn();
  const atDesk = useMe().staffBranchIds.includes(branchId);
  const [attemptId] = useState(nanoid);
  const [outcome, setOutcome] = useState<Verdict | 'unasked' | 'sending'>(
    'unasked',
  );
  const inFlight = useRef(false);

  async function send(): Promise<void> {
    if (!inFlight.current) {
      inFlight.current = true;
      setOutcome('sending');
      setOutcome(
        await sendCheckIn({userId: person.userId, branchId, attemptId}),
      );
      inFlight.current = false;
    }
  }

  const title = t('desk.checkIn');
  if (outcome === 'unasked') {
    return (
      <InnerPage
        title={title}
        actions={<ServerButton label={t('desk.nameMatches')} onPress={send} />}>
        <Empty
          icon={UserTick}
          title={nameInWords(person)}
          hint={t('desk.askName')}
        />
      </InnerPage>
    );
  }
  if (outcome === 'sending') {
    return (
      <InnerPage title={title}>
        <Waiting label={t('scanner.sending')} />
      </InnerPage>
    );
  }
  // After an admission the desk returns to its list, ready for the next member.
  const done = (): void =>
    navigation.dispatch(
      atDesk && isAdmission(outcome)
        ? StackActions.popToTop()
        : StackActions.pop(),
    );
  return (
    <InnerPage
      title={isAdmission(outcome) ? title : nameInWords(person)}
      actions={
        isUnsettled(outcome) ? (
          <RetryButton verdict={outcome} onRetry={send} />
        ) : (
          <PillButton label={t('common.done')} onPress={done} />
        )
      }>
      <VerdictCard verdict={outcome} context="desk" />
    </InnerPage>
  );
}
