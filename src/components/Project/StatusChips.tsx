import type { ReactElement } from 'react';
import type { Project } from '../../types/records';
import { ChipGroup, type ChoiceProps } from '../Chip';

const STATUSES = [
  { value: 'active', label: 'Active' },
  { value: 'archived', label: 'Archived' },
] as const;

export function StatusChips(
  choice: Pick<ChoiceProps<Project['status']>, 'value' | 'onChange'>,
): ReactElement {
  return <ChipGroup {...choice} label="Show" options={STATUSES} />;
}
