import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/PillButton';
import {IconNote} from '../../components/IconNote';
import {showRoute} from '../../components/showRoute';
import {runsOut} from '../../hooks/passes';
import {type ScreenParams} from '../../navigation/screenParams';
import {isAdmission, isUnsettled, type Verdict} from '../../services/door';
import type {DoorFlow} from './doorFlow';
import {RetryButton} from './RetryButton';

interface Props {
  verdict: Verdict;
  canChooseAgain: boolean;
  flow: DoorFlow;
}

interface Step {
  label: string;
  onPress: () => void;
}

/** The buttons under a verdict, the likeliest first. */
export function NextSteps({verdict, canChooseAgain, flow}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();

  // Replacing this screen ends the flow, and with it the scanned secret.
  const leaveFor = <Name extends keyof ScreenParams>(
    label: string,
    name: Name,
    params: ScreenParams[Name],
  ): Step => ({
    label,
    onPress: () => navigation.dispatch(StackActions.replace(name, params)),
  });
  const scanAgain = {label: t('verdict.scanAgain'), onPress: flow.scanAgain};
  const chooseAgain = {
    label: t('verdict.chooseAgain'),
    onPress: flow.chooseAgain,
  };

  function steps(): (Step | false)[] {
    switch (verdict.reason) {
      case 'admitted':
      case 'already_checked_in':
        return [
          {label: t('common.done'), onPress: navigation.goBack},
          runsOut(verdict.pass) &&
            leaveFor(t('buy.another'), 'Buy', {
              branchId: verdict.checkIn.branchId,
            }),
        ];
      case 'wrong_branch':
        return [
          canChooseAgain && chooseAgain,
          {
            label: t('verdict.routeTo', {branch: verdict.passBranch.name}),
            onPress: () => showRoute(verdict.passBranch),
          },
          leaveFor(t('verdict.buyHere'), 'Buy', {branchId: verdict.branch.id}),
        ];
      case 'no_valid_pass':
        return [
          verdict.order
            ? leaveFor(t('verdict.openOrder'), 'Order', {
                orderId: verdict.order.id,
              })
            : leaveFor(t('buy.title'), 'Buy', {branchId: verdict.branch.id}),
          scanAgain,
        ];
      case 'branch_closed':
        return [
          leaveFor(t('verdict.seeHours'), 'Branch', {
            branchId: verdict.branch.id,
          }),
          canChooseAgain && chooseAgain,
        ];
      case 'unknown':
      case 'rate_limited':
        return [];
      case 'not_club_code':
      case 'code_invalid':
      case 'rejected':
        return [scanAgain];
    }
  }

  const admitted = isAdmission(verdict);
  return (
    <>
      {admitted && runsOut(verdict.pass) && (
        <IconNote
          tone="caution"
          text={t(
            verdict.pass.sessionsLeft === 0
              ? 'verdict.lastSession'
              : 'pass.runningOut',
          )}
        />
      )}
      {isUnsettled(verdict) && (
        <RetryButton verdict={verdict} onRetry={flow.retry} />
      )}
      {steps()
        .filter(step => step !== false)
        .map((step, index) => (
          <PillButton
            key={step.label}
            look={index === 0 ? 'main' : 'outline'}
            {...step}
          />
        ))}
      {!admitted && (
        <PillButton
          look="quiet"
          label={t('common.toHome')}
          onPress={navigation.goBack}
        />
      )}
    </>
  );
}
