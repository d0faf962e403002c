import Add from 'iconsax-react-native/dist/esm/Add';
import type {ReactNode} from 'react';
import {type PillButtonProps} from './PillButton';
import {ServerButton} from './ServerButton';

/** Ends a staff list, and adds to it. */
export const AddButton = (props: PillButtonProps): ReactNode => (
  <ServerButton small look="outline" icon={Add} {...props} />
);
