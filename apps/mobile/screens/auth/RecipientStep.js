import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField, PhoneField, useAppForm } from '../../components/form';
import { Button, SegmentedControl } from '../../components/ui';
import { isConnectionError } from '../../lib/api/errors';
import { emailSchema, phoneSchema } from '../../lib/i18n/validation';
import { useClientConfig } from '../../store/useServerData';
import { AuthError } from './AuthError';
import { useAuthRequest, useSignInMessageSender } from './useAuthRequest';

const SCHEMAS = {
  phone: z.object({ phone: phoneSchema }),
  email: z.object({ email: emailSchema }),
};

/** Asks for a mobile number or an e-mail address, and sends its code or link. */
export function RecipientStep({ recipient, onSent }) {
  const { t } = useTranslation();
  const isSmsEnabled = useClientConfig()?.isSmsEnabled ?? true;
  const [chosenChannel, setChosenChannel] = useState(recipient.email ? 'email' : 'phone');
  const channel = isSmsEnabled ? chosenChannel : 'email';
  const form = useAppForm({
    schema: SCHEMAS[channel],
    defaultValues: { phone: '', email: '', ...recipient },
  });
  const sendMessage = useSignInMessageSender();
  const request = useAuthRequest(async (values) => {
    await sendMessage(values);
    onSent(values);
  });
  const submit = form.handleSubmit((values) => request.run(values));
  const fieldProps = { control: form.control, name: channel, onSubmit: submit };
  const sendLabel = channel === 'phone' ? t('auth.sendCode') : t('auth.sendLink');

  function handleChannelChange(nextChannel) {
    request.clearError();
    setChosenChannel(nextChannel);
  }

  return (
    <>
      {isSmsEnabled && (
        <SegmentedControl
          options={[
            { value: 'phone', label: t('auth.mobile') },
            { value: 'email', label: t('auth.email') },
          ]}
          value={channel}
          onChange={handleChannelChange}
        />
      )}
      {channel === 'phone' ? (
        <PhoneField {...fieldProps} autoComplete="tel" hint={t('auth.phoneHint')} />
      ) : (
        <EmailField {...fieldProps} autoComplete="email" hint={t('auth.emailHint')} />
      )}
      <AuthError error={request.error} />
      <Button
        label={isConnectionError(request.error) ? t('common.retry') : sendLabel}
        loading={request.isRunning}
        onPress={submit}
      />
    </>
  );
}
