import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SignInValues } from '../../domain/signInForm';
import { sizes } from '../../theme';
import { AppText } from '../ui/AppText';
import { FormTextField } from '../ui/FormFields';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function OfficeAddressField({
  form,
  autoFocus,
}: {
  form: UseFormReturn<SignInValues>;
  autoFocus: boolean;
}) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={form.control}
      name="apiUrl"
      label={t('signIn.office.label')}
      placeholder={t('signIn.office.placeholder')}
      autoFocus={autoFocus}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() => form.setFocus('username')}
      leading={<Icon name="business-outline" />}
    />
  );
}

export function OfficeAddressLink({ address, onPress }: { address: string; onPress: () => void }) {
  const { t } = useTranslation();
  const description = t('signIn.office.current', { address });
  return (
    <Touchable label={`${description}, ${t('signIn.office.change')}`} onPress={onPress} style={styles.link}>
      <AppText variant="caption" tone="secondary" align="center">
        {`${description} · `}
        <AppText variant="label" tone="primary">
          {t('signIn.office.change')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
