import type {ReactNode} from 'react';
import {useBranches} from '../../hooks/branches';
import {FormChips} from './fields';

interface Props {
  name: string;
  label: string;
  /** Offers these branches alone. */
  among?: string[];
}

export function BranchChips({among, ...field}: Props): ReactNode {
  const branches = useBranches().data ?? [];
  const options = branches
    .filter(({id}) => among?.includes(id) ?? true)
    .map(({id, name}) => ({value: id, label: name}));
  return <FormChips {...field} options={options} />;
}
