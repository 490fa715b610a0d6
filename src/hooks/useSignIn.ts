import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useAction } from './useAction';
import { useAuthState, useRuntime, useSyncState } from './useRuntime';
import { createSignInSchema, formatOfficeAddress, type SignInValues } from '../domain/signInForm';
import { continueAsGuest, continueOffline } from '../services/auth/session';
import { getLastApiUrl, signIn, type SignInFailure } from '../services/auth/signIn';
import type { SignInReason } from '../store/authStore';

export type SignInNotice = SignInFailure | SignInReason | 'offline';

/** The office cannot check a password, or the user came here from working offline. */
const OFFLINE_NOTICES: SignInNotice[] = [
  'offline',
  'unreachable',
  'timeout',
  'invalid_response',
  'server_error',
  'sync_requested',
];

export function useSignIn() {
  const runtime = useRuntime();
  const cachedUser = useAuthState(({ cachedSession }) => cachedSession?.user);
  const signInReason = useAuthState((state) => state.signInReason);
  const isOffline = useSyncState(({ networkType }) => networkType === 'none');
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const lastAddress = formatOfficeAddress(getLastApiUrl(runtime));
  const [isAddressEditable, setIsAddressEditable] = useState(lastAddress === '');
  const form = useForm({
    resolver: zodResolver(createSignInSchema(runtime.adapters.allowsHttp)),
    defaultValues: {
      username: cachedUser?.username ?? '',
      password: '',
      apiUrl: lastAddress,
    },
  });

  async function sendCredentials(values: SignInValues): Promise<void> {
    Keyboard.dismiss();
    setFailure(null);
    const newFailure = await signIn(runtime, values);
    if (newFailure) runtime.adapters.playHaptic('warning');
    setFailure(newFailure);
  }

  const submitAction = useAction(() =>
    form.handleSubmit(sendCredentials, (errors) => errors.apiUrl && setIsAddressEditable(true))(),
  );
  const notice: SignInNotice | null = isOffline ? 'offline' : (failure ?? signInReason);
  return {
    form,
    notice,
    cachedUser,
    lastAddress,
    isAddressEditable,
    editAddress: () => setIsAddressEditable(true),
    submitForm: submitAction.run,
    isSubmitting: submitAction.isRunning,
    canContinueOffline: notice !== null && OFFLINE_NOTICES.includes(notice) && !submitAction.isRunning,
    skipSignIn: useAction(() => (cachedUser ? continueOffline(runtime) : continueAsGuest(runtime))).run,
  };
}
