import { workspaceExportUrl } from '@ttt/core/exports/workspace';
import Download from 'lucide-react-native/icons/download';
import { downloadFrom } from '../../platform/downloads';
import { ListRow } from '../../ui/ListRow';
import { useSession } from '../accounts/useSession';
import { attempt } from '../sync/attempt';
import { useWorkspace } from '../workspaces/useWorkspace';

export function ExportWorkspaceRow() {
  const { session } = useSession();
  const { id } = useWorkspace();
  return (
    <ListRow
      icon={Download}
      title="Export workspace"
      subtitle="Every thread that you can see, as JSON with its files"
      onPress={() =>
        attempt(workspaceExportUrl(session, id).then(downloadFrom), 'The download has started')
      }
    />
  );
}
