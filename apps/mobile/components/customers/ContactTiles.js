import { useTranslation } from 'react-i18next';

import { ActionTile, Row } from '../ui';
import { useContactActions } from './useContactActions';

/** Call and WhatsApp shortcuts, followed by any further tiles in `children`. */
export function ContactTiles({ customer, children }) {
  const { t } = useTranslation();
  const { dialNumber, openChat } = useContactActions(customer);
  return (
    <Row wrap align="stretch">
      {customer?.phone ? (
        <>
          <ActionTile icon="phone-outline" label={t('common.call')} onPress={dialNumber} />
          <ActionTile icon="whatsapp" label={t('common.whatsApp')} onPress={openChat} />
        </>
      ) : null}
      {children}
    </Row>
  );
}
