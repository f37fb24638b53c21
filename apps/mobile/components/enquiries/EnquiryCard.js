import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatLostReason } from '../../lib/domain/enquiries';
import { useRecords, useToday } from '../../store/hooks';
import { spacing } from '../../theme';
import { useContactActions } from '../customers/useContactActions';
import { Button, Card, Icon, IconButton, Row, Text, Touchable } from '../ui';
import { formatEnquirySummary, SOURCE_ICONS } from './enquiryText';
import { FollowUpLabel } from './FollowUpLabel';
import { StagePill } from './StagePill';
import { useConversion } from './useConversion';

/** An enquiry in the list, with Call, WhatsApp and Convert. */
export function EnquiryCard({ enquiry }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { canConvert } = useConversion(enquiry);
  const today = useToday();
  const customer = useRecords().get('customer', enquiry.customerId);
  const { dialNumber, openChat } = useContactActions(customer);
  const name = customer?.name;
  const params = { enquiryId: enquiry.id };

  return (
    <Card padded={false} style={styles.card}>
      <Touchable onPress={() => navigate('EnquiryDetail', params)} style={styles.summary}>
        <Row wrap gap="xs" align="flex-start" justify="space-between">
          <Text variant="section" color="text" style={styles.name}>
            {name}
          </Text>
          <StagePill enquiry={enquiry} />
        </Row>
        <Row align="flex-start">
          <View style={styles.source}>
            <Icon name={SOURCE_ICONS[enquiry.source]} size={16} />
          </View>
          <Text color="secondaryText" style={styles.fill}>
            {formatEnquirySummary(t, enquiry, today)}
          </Text>
        </Row>
      </Touchable>
      <View style={styles.actions}>
        <View style={styles.status}>
          <FollowUpLabel enquiry={enquiry} />
          {enquiry.stage === 'lost' && (
            <Text variant="caption">{formatLostReason(t, enquiry.lostReason)}</Text>
          )}
        </View>
        <Row gap="xs">
          {customer?.phone ? (
            <View style={styles.contacts}>
              <IconButton
                icon="phone-outline"
                color="primary"
                label={t('customers.callName', { name })}
                onPress={dialNumber}
              />
              <IconButton
                icon="whatsapp"
                color="primary"
                label={t('customers.whatsAppName', { name })}
                onPress={openChat}
              />
            </View>
          ) : null}
          {canConvert && (
            <Button
              compact
              variant="secondary"
              label={t('enquiries.convert')}
              aria-label={t('enquiries.convertName', { name })}
              onPress={() => navigate('BookingForm', params)}
            />
          )}
        </Row>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  summary: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.xs },
  name: { maxWidth: '100%' },
  source: { paddingTop: 3 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  status: { flexGrow: 1, flexBasis: 120 },
  contacts: { flexDirection: 'row' },
  fill: { flex: 1 },
});
