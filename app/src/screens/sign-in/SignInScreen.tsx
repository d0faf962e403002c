import {SECOND} from '@boxing-club/contract/club-time';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ClubMark} from '../../components/ClubMark';
import {ClubText} from '../../components/ClubText';
import {LanguageChips} from '../../components/LanguageChips';
import {Page} from '../../components/Page';
import {useSendSignInCode} from '../../hooks/account';
import {refusalIn} from '../../services/api';
import {serverNow} from '../../store/serverClock';
import {currentLanguage} from '../../text/language';
import {CodeStep} from './CodeStep';
import {PhoneStep} from './PhoneStep';

interface SentCode {
  phone: string;
  resendAt: number;
  inDoubt: boolean;
}

export function SignInScreen({
  onCodeSent,
}: {
  onCodeSent: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const [typedPhone, setTypedPhone] = useState('');
  const [sent, setSent] = useState<SentCode | null>(null);
  const sending = useSendSignInCode();

  function send(phone: string): void {
    const awaitCode = (waitSec: number = 0, inDoubt = false): void => {
      setSent({phone, inDoubt, resendAt: serverNow() + waitSec * SECOND});
      onCodeSent();
    };
    sending.mutate(
      {body: {phone, language: currentLanguage()}},
      {
        onSuccess: reply => awaitCode(reply.retryAfterSec),
        onError: error => {
          // A code may be on its way all the same, perhaps from a try whose reply was lost.
          const refusal = refusalIn(error);
          const inDoubt = refusal?.reason === 'sms_unanswered';
          if (inDoubt || refusal?.reason === 'resend_too_soon') {
            awaitCode(refusal.retryAfterSec, inDoubt);
            sending.reset();
          }
        },
      },
    );
  }

  return (
    <Page>
      <View className="items-end">
        <LanguageChips bare />
      </View>
      <View className="items-center gap-3 py-6">
        <ClubMark size={88} />
        <ClubText kind="title" role="heading" centred>
          {t('appName')}
        </ClubText>
      </View>
      {sent ? (
        <CodeStep
          // Each text starts with an empty field and no error.
          key={sent.resendAt}
          {...sent}
          sending={sending}
          onResend={() => send(sent.phone)}
          onChangePhone={() => {
            sending.reset();
            setSent(null);
          }}
        />
      ) : (
        <PhoneStep
          typed={typedPhone}
          onType={setTypedPhone}
          sending={sending}
          onSend={send}
        />
      )}
    </Page>
  );
}
