import {StackActions, useNavigation} from '@react-navigation/native';
import UserTick from 'iconsax-react-native/dist/esm/UserTick';
import {useEffectEvent, useLayoutEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {InnerPage} from '../../components/InnerPage';
import {PillButton} from '../../components/PillButton';
import {ServerButton} from '../../components/ServerButton';
import {Empty} from '../../components/states';
import {useMe} from '../../hooks/account';
import {useSettlingVerdict} from '../../hooks/verdicts';
import {type OpenedWith} from '../../navigation/screenParams';
import {isAdmission, isUnsettled, type Verdict} from '../../services/door';
import {serverToday} from '../../store/serverClock';
import {problemInWords} from '../../text/failures';
import {nameInWords} from '../../text/phrases';
import {ArrivalTime, readArrival, type TypedArrival} from '../door/ArrivalTime';
import {Checking} from '../door/Checking';
import {RetryButton} from '../door/RetryButton';
import {useManualAttempt} from '../door/useManualAttempt';
import {VerdictCard} from '../door/VerdictCard';

type Opened = OpenedWith<'ManualCheckIn'>;

interface ResultProps {
  verdict: Verdict;
  person: Opened['route']['params']['person'];
  /** Where an admission leads: the desk's list, ready for the next member. */
  toDeskList: boolean;
  /** False once the attempt is too old to be sent again. */
  onResend: () => boolean;
  onStartAgain: () => void;
}

function Result({
  verdict: given,
  person,
  toDeskList,
  onResend,
  onStartAgain,
}: ResultProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {verdict, lookUp} = useSettlingVerdict(given, person.userId);
  const admitted = isAdmission(verdict);
  const done = (): void =>
    navigation.dispatch(
      toDeskList && admitted ? StackActions.popToTop() : StackActions.pop(),
    );
  return (
    <InnerPage
      title={admitted ? t('desk.checkIn') : nameInWords(person)}
      actions={
        isUnsettled(verdict) ? (
          <RetryButton
            verdict={verdict}
            onRetry={() => onResend() || lookUp()}
          />
        ) : (
          <>
            <PillButton label={t('common.done')} onPress={done} />
            {!admitted && (
              <PillButton
                look="outline"
                label={t('manual.again')}
                onPress={onStartAgain}
              />
            )}
          </>
        )
      }>
      <VerdictCard verdict={verdict} context="desk" />
    </InnerPage>
  );
}

/** The desk's and the coach's check-in: the name first, then the door's verdict. */
export function ManualCheckInScreen({route}: Opened): ReactNode {
  const {t} = useTranslation();
  const {branchId, person, training, confirmed} = route.params;
  const atDesk = useMe().staffBranchIds.includes(branchId) && !training;
  const {state, send, retry, reset} = useManualAttempt();
  const [earlier, setEarlier] = useState<TypedArrival | null>(null);
  const [error, setError] = useState<string | null>(null);

  function confirm(): void {
    const at = earlier ? readArrival(earlier) : {value: undefined};
    if ('problem' in at) {
      setError(problemInWords(at.problem));
    } else {
      send({userId: person.userId, branchId, training, at: at.value});
    }
  }

  function typeArrival(typed: TypedArrival | null): void {
    setEarlier(typed);
    setError(null);
  }

  const onOpened = useEffectEvent(() => confirmed && confirm());
  useLayoutEffect(() => void onOpened(), []);

  if (state?.step === 'verdict') {
    return (
      <Result
        verdict={state.verdict}
        person={person}
        toDeskList={atDesk}
        onResend={retry}
        onStartAgain={reset}
      />
    );
  }
  if (state) {
    return (
      <InnerPage title={t('desk.checkIn')}>
        <Checking />
      </InnerPage>
    );
  }
  return (
    <InnerPage
      title={t('desk.checkIn')}
      actions={
        <>
          <ServerButton label={t('desk.nameMatches')} onPress={confirm} />
          {atDesk && (
            <PillButton
              look="quiet"
              label={t(earlier ? 'manual.now' : 'manual.earlier')}
              onPress={() =>
                typeArrival(earlier ? null : {date: serverToday(), time: ''})
              }
            />
          )}
        </>
      }>
      <Empty
        icon={UserTick}
        title={nameInWords(person)}
        hint={t('desk.askName')}
      />
      {earlier && (
        <ArrivalTime
          typed={earlier}
          error={error}
          onChange={typeArrival}
          onSubmit={confirm}
        />
      )}
    </InnerPage>
  );
}
