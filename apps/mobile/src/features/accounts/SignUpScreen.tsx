import { zodResolver } from '@hookform/resolvers/zod';
import { signUp } from '@ttt/core/accounts/schemas';
import { useForm } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { FormField } from '../../ui/FormField';
import { nameField } from '../profiles/name-field';
import { AccountScreen } from './AccountScreen';
import type { DraftScreenProps } from './draft';
import { EmailField, PasswordField } from './fields';
import { useAttempt } from './useAttempt';

const resolver = zodResolver(signUp.omit({ code: true }));

export function SignUpScreen({ serverUrl, draft, onSubmit, onBack }: DraftScreenProps) {
  const attempt = useAttempt(serverUrl);
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver,
    defaultValues: draft,
  });
  const submit = () => attempt.run('send', handleSubmit(onSubmit));

  return (
    <AccountScreen
      title="Create an account"
      description="If you were invited, use the address that got the invite. We’ll send a code to confirm it."
      attempt={attempt}
      onBack={() => onBack(getValues())}
    >
      <FormField
        control={control}
        name="displayName"
        {...nameField}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        isNew
        onSubmitEditing={submit}
      />
      <Button label="Continue" busy={attempt.running === 'send'} onPress={submit} />
    </AccountScreen>
  );
}
