import { StackActions, useNavigation } from '@react-navigation/native';
import { useCurrentWorkspace } from './current-workspace';

/** Goes back to the tabs, in the given workspace; with null, to the choice of one. */
export function useOpenTabs() {
  const navigation = useNavigation();
  const { choose } = useCurrentWorkspace();
  return (workspaceId: string | null) => {
    choose(workspaceId);
    navigation.dispatch(StackActions.popTo('Tabs'));
  };
}
