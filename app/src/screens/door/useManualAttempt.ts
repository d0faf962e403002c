import {useEffect, useRef, useState} from 'react';
import {manualDelivery, type ManualCheckIn} from '../../hooks/checkIn';
import {
  startAttempt,
  type Attempt,
  type AttemptStep,
} from '../../services/doorAttempt';

interface ManualAttempt {
  /** Null until it is sent. */
  state: AttemptStep | null;
  /** A second call does nothing, until `reset`. */
  send: (checkIn: ManualCheckIn) => void;
  retry: () => boolean;
  reset: () => void;
}

/** Staff's check-in of a member, resent and aged as a scan is. */
export function useManualAttempt(): ManualAttempt {
  const [state, setState] = useState<AttemptStep | null>(null);
  const attempt = useRef<Attempt>(null);
  useEffect(() => () => attempt.current?.leave(), []);
  return {
    state,
    send(checkIn) {
      attempt.current ??= startAttempt(manualDelivery(checkIn), setState);
    },
    retry: () => attempt.current?.retry() === true,
    reset() {
      attempt.current?.leave();
      attempt.current = null;
      setState(null);
    },
  };
}
