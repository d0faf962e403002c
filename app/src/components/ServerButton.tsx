import type {ReactNode} from 'react';
import {useOffline} from '../store/connection';
import {PillButton, type PillButtonProps} from './PillButton';

/** A button that asks the server for a change. It is off while offline. */
export function ServerButton({disabled, ...rest}: PillButtonProps): ReactNode {
  const offline = useOffline();
  return <PillButton disabled={disabled || offline} {...rest} />;
}
