import {useFocusEffect} from '@react-navigation/native';
import CloseCircle from 'iconsax-react-native/dist/esm/CloseCircle';
import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {ClubText} from '../../components/ClubText';
import {RoundButton} from '../../components/RoundButton';
import {announce} from '../../device/announce';
import {useSettlingVerdict} from '../../hooks/verdicts';
import type {OpenAttempt} from '../../services/door';
import {forgetAttempt, rememberedAttempt} from '../../store/openAttempt';
import {dateAndTime} from '../../text/dates';
import {factLine} from '../../text/phrases';

interface OutcomeProps {
  attempt: OpenAttempt;
  onDismiss: () => void;
}

function Outcome({attempt, onDismiss}: OutcomeProps): ReactNode {
  const {t} = useTranslation();
  const {verdict} = useSettlingVerdict({reason: 'unknown', attempt});

  function words(): [title: string, detail: string] {
    switch (verdict.reason) {
      case 'admitted':
        return [
          t('home.scanAdmitted'),
          factLine(verdict.checkIn.branchName, dateAndTime(verdict.checkIn.at)),
        ];
      case 'undone':
      case 'not_recorded':
        return [
          t(`verdict.${verdict.reason}`),
          t('verdict.advice.not_recorded'),
        ];
      default:
        return [t('home.scanUnknown'), t('home.scanUnknownHint')];
    }
  }

  const [title, detail] = words();
  useEffect(() => announce(title), [title]);
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <ClubText kind="label">{title}</ClubText>
          <ClubText kind="small" tone="muted">
            {detail}
          </ClubText>
        </View>
        <RoundButton
          look="bare"
          icon={CloseCircle}
          label={t('common.close')}
          onPress={onDismiss}
        />
      </View>
    </Card>
  );
}

/** What became of a scan that the member left before its verdict. */
export function LeftAttemptCard(): ReactNode {
  const [attempt, setAttempt] = useState<OpenAttempt | null>(null);
  useFocusEffect(
    useCallback(() => {
      void rememberedAttempt().then(setAttempt);
      return () => setAttempt(null);
    }, []),
  );
  const dismiss = (): void => {
    forgetAttempt();
    setAttempt(null);
  };
  return attempt && <Outcome attempt={attempt} onDismiss={dismiss} />;
}
