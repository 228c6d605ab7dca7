import type { Assignee } from '@ttt/core/threads/assignees';
import { useState } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Pill } from '../../ui/Pill';
import { AssigneeSheet } from './AssigneeSheet';

interface AssigneeSelectorProps {
  people: Assignee[];
  value: string;
  onChange: (userId: string) => void;
}

export function AssigneeSelector({ people, value, onChange }: AssigneeSelectorProps) {
  const [choosing, setChoosing] = useState(false);
  const name = people.find(({ id }) => id === value)?.label ?? 'Nobody';
  return (
    <>
      <Pill
        plain
        yielding
        label={name}
        aria-label={`Assignee: ${name}`}
        leading={<Avatar id={value} name={name} size={20} />}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <AssigneeSheet
          people={people}
          value={value}
          onChange={(userId) => userId !== value && onChange(userId)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
