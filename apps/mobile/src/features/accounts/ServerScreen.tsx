import { zodResolver } from '@hookform/resolvers/zod';
import { fetchConfig } from '@ttt/core/accounts/api';
import { serverAddress } from '@ttt/core/accounts/server-address';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { transport } from '../../platform/credentials';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { AccountScreen } from './AccountScreen';
import { useAttempt } from './useAttempt';

const resolver = zodResolver(z.object({ serverUrl: serverAddress }));

interface ServerScreenProps {
  current?: string;
  onChoose: (serverUrl: string) => Promise<void>;
  onBack?: () => void;
}

export function ServerScreen({ current = '', onChoose, onBack }: ServerScreenProps) {
  const attempt = useAttempt();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { serverUrl: current } });

  async function connect({ serverUrl }: { serverUrl: string }) {
    await fetchConfig({ serverUrl, transport });
    await onChoose(serverUrl);
  }
  const submit = () => attempt.run('connect', handleSubmit(connect));

  return (
    <AccountScreen
      title="Find your team"
      description="Your team runs its own server. Its address is in your invite, and in the browser of any colleague."
      attempt={attempt}
      onBack={onBack}
    >
      <FormField
        control={control}
        name="serverUrl"
        label="Server address"
        placeholder="threads.firm.com"
        inputMode="url"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label="Continue" busy={attempt.running === 'connect'} onPress={submit} />
    </AccountScreen>
  );
}
