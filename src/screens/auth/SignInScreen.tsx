import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CredentialFields } from '../../components/auth/CredentialFields';
import { OfficeAddressField, OfficeAddressLink } from '../../components/auth/OfficeAddress';
import { SignInBanner } from '../../components/auth/SignInBanner';
import { SignInHeader } from '../../components/auth/SignInHeader';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenBody } from '../../components/ui/ScreenBody';
import { useSignIn } from '../../hooks/useSignIn';
import { sizes, spacing } from '../../theme';

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { form, notice, cachedUser, lastAddress, isAddressEditable, ...signIn } = useSignIn();

  return (
    <Screen>
      <ScreenBody inlineActionHeight={sizes.mainButton}>
        <View style={styles.form}>
          <SignInHeader />
          {isAddressEditable && <OfficeAddressField form={form} autoFocus={lastAddress !== ''} />}
          <CredentialFields form={form} onSubmit={signIn.submitForm} />
          {notice && <SignInBanner notice={notice} hasCachedUser={Boolean(cachedUser)} />}
          <Button label={t('signIn.submit')} isBusy={signIn.isSubmitting} onPress={signIn.submitForm} />
          {signIn.canContinueOffline && (
            <Button
              label={
                cachedUser
                  ? t('signIn.continueOffline', { name: cachedUser.displayName })
                  : t('signIn.continueAsGuest')
              }
              variant="secondary"
              onPress={signIn.skipSignIn}
            />
          )}
        </View>
        <View style={{ marginBottom: insets.bottom }}>
          {!isAddressEditable && <OfficeAddressLink address={lastAddress} onPress={signIn.editAddress} />}
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
