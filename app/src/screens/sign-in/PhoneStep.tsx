import type {Problem} from '@boxing-club/contract/problems';
import {readPhone, spacedPhone} from '@boxing-club/contract/typed-input';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {FailureNote} from '../../components/ErrorNote';
import {LabelledInput} from '../../components/LabelledInput';
import {PillButton} from '../../components/PillButton';
import {IconNote} from '../../components/IconNote';
import {type Write} from '../../hooks/calls';
import {useDemoPeople} from '../../hooks/demo';
import {useSignIn} from '../../store/signIn';
import {problemInWords} from '../../text/failures';
import {factLine, unbrokenPhone} from '../../text/phrases';

interface Props {
  typed: string;
  onType: (text: string) => void;
  sending: Write<'POST /auth/code'>;
  onSend: (phone: string) => void;
}

export function PhoneStep({typed, onType, sending, onSend}: Props): ReactNode {
  const {t} = useTranslation();
  const expired = useSignIn(session => session.expired);
  const demoPeople = useDemoPeople().data;
  const [problem, setProblem] = useState<Problem | null>(null);

  function submit(text: string): void {
    const reading = readPhone(text);
    setProblem('problem' in reading ? reading.problem : null);
    if ('value' in reading && !sending.isPending) {
      onSend(reading.value);
    }
  }

  return (
    <>
      {expired && <IconNote tone="caution" text={t('reason.signed_out')} />}
      <LabelledInput
        label={t('signIn.phone')}
        placeholder="+7 7__ ___ __ __"
        inputMode="tel"
        autoComplete="tel"
        value={typed}
        onChangeText={onType}
        onSubmitEditing={() => submit(typed)}
        error={problem && problemInWords(problem)}
      />
      <ClubText kind="small" tone="muted">
        {t('signIn.phoneHint')}
      </ClubText>
      {demoPeople && (
        <Card>
          <IconNote text={t('demo.people')} />
          {demoPeople.map(({phone, role}) => (
            <PillButton
              key={phone}
              small
              look="outline"
              label={factLine(t(`role.${role}`), unbrokenPhone(phone))}
              onPress={() => {
                onType(spacedPhone(phone));
                submit(phone);
              }}
            />
          ))}
        </Card>
      )}
      <View className="mt-auto gap-2">
        <FailureNote error={sending.error} />
        <PillButton
          label={t('signIn.getCode')}
          busy={sending.isPending}
          onPress={() => submit(typed)}
        />
      </View>
    </>
  );
}
