import { zodResolver } from '@hookform/resolvers/zod';
import { passwordReset } from '@ttt/core/accounts/schemas';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { AccountScreen } from './AccountScreen';
import type { DraftScreenProps } from './draft';
import { EmailField, PasswordField } from './fields';
import { useAttempt } from './useAttempt';

const resolver = zodResolver(passwordReset.omit({ code: true }));

export function ResetScreen({ serverUrl, draft, onSubmit, onBack }: DraftScreenProps) {
  const attempt = useAttempt(serverUrl);
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver,
    defaultValues: { email: draft.email, password: draft.password },
  });
  const submit = () => attempt.run('send', handleSubmit(onSubmit));

  return (
    <AccountScreen
      title="Reset your password"
      description="Choose a new one, then confirm it with the code that we e-mail you. Your other devices will be signed out."
      attempt={attempt}
      onBack={() => onBack(getValues())}
    >
      <EmailField
        control={control}
        name="email"
        autoFocus={!draft.email}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        isNew
        autoFocus={Boolean(draft.email)}
        onSubmitEditing={submit}
      />
      <Button label="Continue" busy={attempt.running === 'send'} onPress={submit} />
    </AccountScreen>
  );
}
