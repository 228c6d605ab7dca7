import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { SyncBanner } from '../sync/SyncBanner';

export function NewThreadScreen({ navigation }: ScreenProps<'NewThread'>) {
  return (
    <Screen>
      <Header title="New thread" onBack={() => navigation.goBack()} />
      <SyncBanner />
    </Screen>
  );
}
