import { usesDueDates } from '@ttt/core/due/queries';
import type { ThreadSort } from '@ttt/core/threads/queries';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import { useState } from 'react';
import { ChoiceSheet } from '../../ui/ChoiceSheet';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/theme';
import { useQuery } from '../sync/useQuery';

const labels: Record<ThreadSort, string> = { activity: 'Last activity', due: 'Due date' };

export interface SortProps {
  workspaceId: string;
  value: ThreadSort;
  onChange: (sort: ThreadSort) => void;
}

/** Appears once the workspace has a due date to sort by. */
export function SortButton({ workspaceId, value, onChange }: SortProps) {
  const useful = useQuery(usesDueDates, workspaceId);
  const [choosing, setChoosing] = useState(false);
  if (!useful && value === 'activity') return null;
  const choices = (['activity', 'due'] as const).map((sort) => ({
    label: labels[sort],
    selected: sort === value,
    onPress: () => onChange(sort),
  }));
  return (
    <>
      <IconButton
        icon={value === 'due' ? CalendarArrowDown : ArrowDownUp}
        label={`Sort: ${labels[value]}`}
        onPress={() => setChoosing(true)}
        style={{ marginRight: space.md }}
      />
      {choosing && (
        <ChoiceSheet title="Sort by" choices={choices} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
