import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SyncBanner } from '../sync/SyncBanner';

export function ThreadScreen({ navigation }: ScreenProps<'Thread'>) {
  return (
    <Screen>
      <Header title="Thread" onBack={() => navigation.goBack()} />
      <SyncBanner />
    </Screen>
  );
}
