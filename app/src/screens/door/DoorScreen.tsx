import {useEffect, useState, type ReactNode} from 'react';
import {Vibration} from 'react-native';
import {useStore} from 'zustand';
import {useNoToasts} from '../../components/toasts';
import {useScanDelivery} from '../../hooks/checkIn';
import {usePosition} from '../../hooks/nearness';
import {BranchChoiceSheet} from './BranchChoiceSheet';
import {createDoorFlow} from './doorFlow';
import {Scanner} from './Scanner';
import {VerdictPage} from './VerdictPage';

const BUZZ_TIME = 60;

export function DoorScreen(): ReactNode {
  const deliveryOf = useScanDelivery();
  const [flow] = useState(() => createDoorFlow(deliveryOf));
  const door = useStore(flow.steps);
  // Found while the member aims, so that the branch list has it from the start.
  const {position, locating} = usePosition();
  useNoToasts();
  useEffect(() => flow.leave, [flow]);

  if (door.step === 'verdict') {
    return <VerdictPage {...door} flow={flow} />;
  }
  return (
    <>
      <Scanner
        frozen={door.step !== 'scanning'}
        sending={door.step === 'sending'}
        note={door.step === 'scanning' ? door.note : undefined}
        onCode={text => {
          if (flow.read(text)) {
            Vibration.vibrate(BUZZ_TIME);
          }
        }}
      />
      {door.step === 'choosing' && (
        <BranchChoiceSheet
          position={position}
          locating={locating}
          onChoose={flow.choose}
          onClose={flow.closeChoice}
        />
      )}
    </>
  );
}
