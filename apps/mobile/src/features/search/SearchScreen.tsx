import { searchText } from '@ttt/core/search/request';
import type { StatusFilter } from '@ttt/core/threads/queries';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { TabScreen } from '../../navigation/TabScreen';
import { EmptyState } from '../../ui/EmptyState';
import { StatusChips } from '../threads/StatusChips';
import { useWorkspace } from '../workspaces/useWorkspace';
import { PersonFilter } from './PersonFilter';
import { Results } from './Results';
import { SearchField } from './SearchField';
import { useSettled } from './useSettled';

export function SearchScreen() {
  const { id, name } = useWorkspace();
  return (
    <TabScreen title="Search">
      <WorkspaceSearch key={id} workspaceId={id} name={name} />
    </TabScreen>
  );
}

function WorkspaceSearch({ workspaceId, name }: { workspaceId: string; name: string }) {
  const [typed, setTyped] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');
  const [assigneeId, setAssigneeId] = useState<string>();
  const { data: text, error } = searchText.safeParse(useSettled(typed));
  const request = text && { workspaceId, text, status, assigneeId };

  function clearFilters() {
    setStatus('all');
    setAssigneeId(undefined);
  }

  return (
    <>
      <SearchField value={typed} onChange={setTyped} />
      <StatusChips value={status} onChange={setStatus} />
      <PersonFilter value={assigneeId} onChange={setAssigneeId} />
      {request ? (
        <Results key={JSON.stringify(request)} request={request} onClearFilters={clearFilters} />
      ) : (
        <EmptyState icon={Search} title={`Search ${name}`} message={error?.issues[0]?.message} />
      )}
    </>
  );
}
