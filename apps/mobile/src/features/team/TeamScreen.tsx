import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { teammates } from '@ttt/core/team/queries';
import { TabScreen } from '../../navigation/TabScreen';
import { useQuery } from '../sync/useQuery';
import { useWorkspace } from '../workspaces/useWorkspace';
import { EmptyTeam } from './EmptyTeam';
import { TeammateRow } from './TeammateRow';

export function TeamScreen() {
  const navigation = useNavigation();
  const workspaceId = useWorkspace().id;
  const team = useQuery(teammates, workspaceId);
  const open = (memberId: string) =>
    navigation.navigate('MemberThreads', { workspaceId, memberId });
  return (
    <TabScreen title="Team">
      {team.length === 0 ? (
        <EmptyTeam />
      ) : (
        <FlashList
          data={team}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TeammateRow teammate={item} onOpen={open} />}
        />
      )}
    </TabScreen>
  );
}
