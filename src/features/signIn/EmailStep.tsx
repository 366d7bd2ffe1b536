import { codeRequestSchema } from '@core/accounts/user';
import { yupResolver } from '@hookform/resolvers/yup';
import { Button } from '@ui/components/Button';
import { Logo } from '@ui/components/Logo';
import { MutedText } from '@ui/components/MutedText';
import { Notice } from '@ui/components/Notice';
import { FormTextField } from '@ui/components/TextField';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';

import { ScrollScreen } from '../common/Screen';
import { useAppServices } from '../common/services';
import { getErrorMessage } from '../common/useAsyncAction';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { session } = useAppServices();
  const isSessionExpired = useStore(session, ({ status }) => status === 'expired');
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: yupResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });

  const requestCode = handleSubmit(({ email }) =>
    session.requestCode(email).then(
      () => onCodeSent(email),
      (error) => setError('email', { message: getErrorMessage(error) }),
    ),
  );

  return (
    <ScrollScreen
      kind="gate"
      title="Dueback"
      footer={<Button label="Send code" isLoading={formState.isSubmitting} onPress={requestCode} />}
    >
      {isSessionExpired && (
        <Notice
          tone="warning"
          icon="account-alert-outline"
          title="You have been signed out"
          message="This phone is not sharing its position. Anything unsent is kept, and is sent when you sign in again."
        />
      )}
      <Logo size={88} />
      <Text variant="headlineMedium">Someone ashore should know when you are due back.</Text>
      <MutedText variant="bodyLarge">
        File a float plan and share your position. If you are overdue, the people who follow you are
        alerted.
      </MutedText>
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        hint="We send a 6-digit code to sign you in or create your account."
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => requestCode()}
      />
    </ScrollScreen>
  );
}
