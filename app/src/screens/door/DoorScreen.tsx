import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Vibration} from 'react-native';
import {useStore} from 'zustand';
import {Page} from '../../components/Page';
import {useSendScan} from '../../hooks/checkIn';
import {usePosition} from '../../hooks/nearness';
import {BranchChoiceSheet} from './BranchChoiceSheet';
import {createDoorFlow} from './doorFlow';
import {NextSteps} from './NextSteps';
import {Scanner} from './Scanner';
import {VerdictCard} from './VerdictCard';

const BUZZ_TIME = 60;

export function DoorScreen(): ReactNode {
  const {t} = useTranslation();
  const sendScan = useSendScan();
  const [flow] = useState(() => createDoorFlow(sendScan));
  const door = useStore(flow.steps);
  // Found while the member aims, so that the branch list has it from the start.
  const {position} = usePosition();
  useEffect(() => flow.leave, [flow]);

  if (door.step === 'verdict') {
    return (
      <Page actions={<NextSteps {...door} flow={flow} />}>
        <VerdictCard verdict={door.verdict} />
      </Page>
    );
  }
  return (
    <>
      <Scanner
        frozen={door.step !== 'scanning'}
        sending={door.step === 'sending'}
        hint={t(
          door.step === 'scanning' && door.timedOut
            ? 'scanner.timedOut'
            : 'scanner.hint',
        )}
        onCode={text => {
          if (flow.read(text)) {
            Vibration.vibrate(BUZZ_TIME);
          }
        }}
      />
      {door.step === 'choosing' && (
        <BranchChoiceSheet
          position={position}
          onChoose={flow.choose}
          onClose={flow.closeChoice}
        />
      )}
    </>
  );
}
