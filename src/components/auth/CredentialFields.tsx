import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_CREDENTIAL_LENGTH, type SignInValues } from '../../domain/signInForm';
import { FormTextField } from '../ui/FormFields';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: MAX_CREDENTIAL_LENGTH,
} as const;

export function CredentialFields({
  form,
  onSubmit,
}: {
  form: UseFormReturn<SignInValues>;
  onSubmit: () => void;
}) {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <>
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        name="username"
        label={t('signIn.username')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        leading={<Icon name="person-outline" />}
      />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        secureTextEntry={!isPasswordVisible}
        enterKeyHint="done"
        onSubmitEditing={() => onSubmit()}
        leading={<Icon name="lock-closed-outline" />}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isPasswordVisible ? 'signIn.hidePassword' : 'signIn.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
    </>
  );
}
