import Warning2 from 'iconsax-react-native/dist/esm/Warning2';
import {useEffect, type ReactNode} from 'react';
import {announce} from '../device/announce';
import {failureInWords} from '../text/failures';
import {Remark} from './Remark';

/** What went wrong, shown and spoken. */
export function Complaint({text}: {text: string}): ReactNode {
  useEffect(() => announce(text), [text]);
  return <Remark text={text} tone="bad" icon={Warning2} />;
}

/** Why a call failed, if it did. */
export function FailureNote({error}: {error: unknown}): ReactNode {
  return error ? <Complaint text={failureInWords(error)} /> : null;
}
