import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InputField } from '../../components/form';
import { Button, Text } from '../../components/ui';
import { getErrorKey } from '../../lib/api/errors';
import { formatPhone } from '../../lib/domain/phone';
import { useActions } from '../../store/hooks';
import { fontFamilies } from '../../theme';
import { AuthError } from './AuthError';
import { ResendActions } from './ResendActions';
import { useAuthRequest } from './useAuthRequest';

const CODE_LENGTH = 6;
const CODE_ERRORS = ['code_invalid', 'code_expired'];

/** Takes the SMS code, and checks it as soon as it is complete. */
export function CodeStep({ phone, onRestart }) {
  const { t } = useTranslation();
  const { verifyOtp } = useActions();
  const [code, setCode] = useState('');
  const verification = useAuthRequest((enteredCode) => verifyOtp({ phone, code: enteredCode }));
  const isCodeError = CODE_ERRORS.includes(verification.error?.code);

  function handleChange(text) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    verification.clearError();
    if (digits.length === CODE_LENGTH) verification.run(digits);
  }

  return (
    <>
      <Text color="secondaryText">{t('auth.codeSent', { phone: formatPhone(phone) })}</Text>
      <InputField
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        label={t('auth.code')}
        error={isCodeError ? getErrorKey(verification.error) : undefined}
        value={code}
        onChangeText={handleChange}
        style={styles.code}
      />
      {!isCodeError && <AuthError error={verification.error} />}
      <Button
        label={t('auth.signIn')}
        disabled={code.length < CODE_LENGTH}
        loading={verification.isRunning}
        onPress={() => verification.run(code)}
      />
      <ResendActions
        recipient={{ phone }}
        restartLabel={t('auth.changeNumber')}
        onRestart={onRestart}
        onResent={() => handleChange('')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.semiBold, fontSize: 24, letterSpacing: 10, textAlign: 'center' },
});
