import type {UserContact} from '@boxing-club/contract/subjects/users';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/PillButton';
import {ServerButton} from '../../components/ServerButton';

interface Props {
  branchId: string;
  buyer: UserContact;
}

/** The buyer stands at the desk and has just been named, so the check-in asks nothing more. */
export function AdmitButton({
  branchId,
  buyer: {userId, memberName},
  small,
}: Props & {small?: boolean}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ServerButton
      small={small}
      look={small ? 'outline' : 'main'}
      label={t('till.admit')}
      onPress={() =>
        navigation.dispatch(
          StackActions.replace('ManualCheckIn', {
            branchId,
            person: {userId, memberName},
            confirmed: true,
          }),
        )
      }
    />
  );
}

export function AfterPayment(props: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <AdmitButton {...props} />
      <PillButton
        look="outline"
        label={t('common.done')}
        onPress={navigation.goBack}
      />
    </>
  );
}
