import type { Teammate } from '@ttt/core/team/queries';
import { nameOf } from '@ttt/core/workspaces/queries';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { countOf } from '../../ui/words';

interface TeammateRowProps {
  teammate: Teammate;
  onOpen: (memberId: string) => void;
}

export function TeammateRow({
  teammate: { id, member, total, inProgress },
  onOpen,
}: TeammateRowProps) {
  const name = nameOf(member);
  return (
    <ListRow
      leading={<Avatar id={id} name={name} size={44} />}
      title={name}
      subtitle={total === 0 ? 'Nothing delegated' : countOf(total, 'thread')}
      trailing={inProgress > 0 && <Badge tone="warning" label={`${inProgress} in progress`} />}
      chevron
      onPress={() => onOpen(id)}
    />
  );
}
