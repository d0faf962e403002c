import Warning2 from 'iconsax-react-native/dist/esm/Warning2';
import {useEffect, type ReactNode} from 'react';
import {announce} from '../device/announce';
import {failureInWords} from '../text/failures';
import {IconNote} from './IconNote';

/** What went wrong, shown and spoken. */
export function ErrorNote({text}: {text: string}): ReactNode {
  useEffect(() => announce(text), [text]);
  return <IconNote text={text} tone="bad" icon={Warning2} />;
}

/** Why a call failed, if it did. */
export function FailureNote({error}: {error: unknown}): ReactNode {
  return error ? <ErrorNote text={failureInWords(error)} /> : null;
}
