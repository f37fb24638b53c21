import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row } from '../ui';

/** The two ways to send a document. `sharing` comes from `useRecordSharing`. */
export function ShareFooter({ sharing }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Button
        variant="secondary"
        label={t('sharing.sendText')}
        onPress={sharing.sendText}
        style={styles.secondary}
      />
      <Button
        icon="whatsapp"
        label={t('sharing.sharePdf')}
        loading={sharing.isBusy}
        onPress={sharing.sharePdf}
        style={styles.primary}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 20 },
});
