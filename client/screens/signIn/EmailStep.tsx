import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useI18n } from '@/hooks/useI18n';
import { describeProblem } from '@/i18n/describeProblem';
import { readEmail } from '@/i18n/readInput';
import { useAppSelector } from '@/store/hooks';
import { requestCode, signInWithSso } from '@/store/session';

import { useOffersSso } from './useOffersSso';

interface Props {
  email: string;
  onChange: (email: string) => void;
  onSent: () => void;
}

export function EmailStep({ email, onChange, onSent }: Props): ReactElement {
  const { t } = useI18n();
  const sending = useAction();
  const sso = useAction();
  const offersSso = useOffersSso();
  const whySignedOut = useAppSelector(({ engine }) => engine.problem);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const reading = readEmail(t, email);
  const error = sending.error ?? sso.error;

  const handleSend = (): void => {
    setWasSubmitted(true);
    sso.clearError();
    if (reading.value === undefined) return;
    onChange(reading.value);
    void sending.run(requestCode(reading.value), onSent);
  };

  const handleSso = (): void => {
    sending.clearError();
    void sso.run(signInWithSso());
  };

  return (
    <>
      {whySignedOut && <Notice kind="info" message={describeProblem(t, whySignedOut)} />}
      <TextField
        label={t('signIn.email')}
        hint={t('signIn.intro')}
        error={wasSubmitted ? reading.error : null}
        value={email}
        onChangeText={onChange}
        onSubmitEditing={handleSend}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {error !== null && <Notice kind="error" message={error} />}
      <Button label={t('signIn.sendCode')} busy={sending.busy} onPress={handleSend} />
      {offersSso && (
        <Button
          variant="outline"
          icon="key"
          label={t('signIn.sso')}
          busy={sso.busy}
          onPress={handleSso}
        />
      )}
    </>
  );
}
