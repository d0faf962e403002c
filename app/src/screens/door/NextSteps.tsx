import type {Admission} from '@boxing-club/contract/subjects/door';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorNote} from '../../components/ErrorNote';
import {IconNote} from '../../components/IconNote';
import {PillButton} from '../../components/PillButton';
import {openRoute} from '../../device/routeTo';
import {useBranches} from '../../hooks/branches';
import {runsOut} from '../../hooks/passes';
import {type ScreenParams} from '../../navigation/screenParams';
import {isAdmission} from '../../services/door';
import type {DoorFlow, VerdictStep} from './doorFlow';

interface Step {
  label: string;
  onPress: () => void;
}

const needsRenewal = ({pass, nextPass}: Admission): boolean =>
  runsOut(pass) && !nextPass;

/** The buttons under a verdict, the likeliest first. */
export function NextSteps({
  verdict,
  canResend,
  canChooseAgain,
  flow,
}: Omit<VerdictStep, 'step'> & {flow: DoorFlow}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const branches = useBranches().data;
  // Toasts are hidden at the door, so a failure is shown here.
  const routing = useMutation({mutationFn: openRoute});

  // Replacing this screen ends the flow, and with it the scanned secret.
  const leaveFor = <Name extends keyof ScreenParams>(
    label: string,
    name: Name,
    params: ScreenParams[Name],
  ): Step => ({
    label,
    onPress: () => navigation.dispatch(StackActions.replace(name, params)),
  });
  const buyAt = (
    label: string,
    branch: {id: string; active: boolean} | undefined,
  ): Step | false =>
    branch?.active === true && leaveFor(label, 'Buy', {branchId: branch.id});
  const scanAgain = {label: t('verdict.scanAgain'), onPress: flow.scanAgain};
  const chooseAgain = canChooseAgain && {
    label: t('verdict.chooseAgain'),
    onPress: flow.chooseAgain,
  };

  function steps(): (Step | false)[] {
    switch (verdict.reason) {
      case 'admitted':
      case 'already_checked_in':
        return [
          {label: t('common.done'), onPress: navigation.goBack},
          needsRenewal(verdict) &&
            buyAt(
              t('buy.another'),
              branches?.find(({id}) => id === verdict.checkIn.branchId),
            ),
        ];
      case 'wrong_branch':
        return [
          chooseAgain,
          verdict.passBranch.active && {
            label: t('verdict.routeTo', {branch: verdict.passBranch.name}),
            onPress: () => routing.mutate(verdict.passBranch),
          },
          buyAt(t('verdict.buyHere'), verdict.branch),
        ];
      case 'no_valid_pass':
        return [
          verdict.order && verdict.branch.active
            ? leaveFor(t('verdict.openOrder'), 'Order', {
                orderId: verdict.order.id,
              })
            : buyAt(t('buy.title'), verdict.branch),
          scanAgain,
        ];
      case 'branch_closed':
        return [
          verdict.branch.active &&
            leaveFor(t('verdict.seeHours'), 'Branch', {
              branchId: verdict.branch.id,
            }),
          chooseAgain,
        ];
      case 'not_recorded':
        return [
          canResend
            ? {label: t('common.retry'), onPress: flow.retry}
            : scanAgain,
        ];
      case 'unknown':
      case 'rate_limited':
        return [];
      case 'code_invalid':
      case 'pass_ready':
      case 'undone':
      case 'rejected':
        return [scanAgain];
    }
  }

  const admitted = isAdmission(verdict);
  return (
    <>
      {admitted && needsRenewal(verdict) && (
        <IconNote
          tone="caution"
          text={t(
            verdict.pass.sessionsLeft === 0
              ? 'verdict.lastSession'
              : 'pass.runningOut',
          )}
        />
      )}
      {routing.isError && <ErrorNote text={t('branch.noMapsApp')} />}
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
