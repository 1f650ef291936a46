import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { requestCode, signInWithCode } from '@/store/session';
import { codeVerifySchema } from '@shared/schema/accounts';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: Props): ReactElement {
  const { t } = useI18n();
  const verifying = useAction();
  const resending = useAction();
  const [typed, setTyped] = useState('');
  const [lastStep, setLastStep] = useState<'submitted' | 'resent' | null>(null);
  const code = codeVerifySchema.shape.code.safeParse(typed).data;
  const error = verifying.error ?? resending.error;

  const handleSubmit = (): void => {
    setLastStep('submitted');
    resending.clearError();
    verifying.clearError();
    if (code) void verifying.run(signInWithCode(email, code));
  };

  const handleResend = (): void => {
    setLastStep(null);
    verifying.clearError();
    void resending.run(requestCode(email), () => {
      setTyped('');
      setLastStep('resent');
    });
  };

  return (
    <>
      <Text color="textSecondary">{t('signIn.codeIntro', { email })}</Text>
      <TextField
        label={t('signIn.code')}
        error={lastStep === 'submitted' && !code ? t('signIn.codeFormat') : null}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={handleSubmit}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        autoFocus
      />
      {error !== null && <Notice kind="error" message={error} />}
      {lastStep === 'resent' && <Notice kind="success" message={t('signIn.resent')} />}
      <Button label={t('signIn.submit')} busy={verifying.busy} onPress={handleSubmit} />
      <View style={styles.links}>
        <Button
          compact
          variant="ghost"
          label={t('signIn.resend')}
          busy={resending.busy}
          onPress={handleResend}
        />
        <Button compact variant="ghost" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
