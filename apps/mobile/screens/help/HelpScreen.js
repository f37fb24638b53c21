import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSupportChat } from '../../components/account/useSupportChat';
import {
  Button,
  Icon,
  ListCard,
  ListRow,
  Screen,
  Stack,
  Text,
  useIsNarrow,
} from '../../components/ui';
import { usePermissions } from '../../store/hooks';
import { spacing } from '../../theme';

const TOPICS = [
  { topic: 'checkDate', icon: 'calendar-search' },
  { topic: 'holdSlot', icon: 'timer-sand', permission: 'booking.write' },
  { topic: 'enquiry', icon: 'phone-in-talk-outline', permission: 'enquiry.write' },
  { topic: 'payment', icon: 'cash', permission: 'payment.write' },
  { topic: 'invoice', icon: 'file-document-outline', permission: 'invoice.issue' },
  { topic: 'rooms', icon: 'bed-outline', permission: 'booking.write' },
  { topic: 'catering', icon: 'silverware-fork-knife' },
  { topic: 'moveOrCancel', icon: 'calendar-edit', permission: 'booking.confirm' },
  { topic: 'offline', icon: 'cloud-off-outline' },
  { topic: 'team', icon: 'account-group-outline', isOwnerOnly: true },
];

/** Short answers for the jobs of the member's role, one open at a time, and the support chat. */
export function HelpScreen() {
  const { t } = useTranslation();
  const { can, isOwner } = usePermissions();
  const isNarrow = useIsNarrow();
  const [openTopic, setOpenTopic] = useState(null);
  const topics = TOPICS.filter(({ permission, isOwnerOnly }) =>
    isOwnerOnly ? isOwner : !permission || can(permission),
  );
  const openSupportChat = useSupportChat();
  const supportButton = openSupportChat && (
    <Button icon="chat-question-outline" label={t('settings.support')} onPress={openSupportChat} />
  );

  return (
    <Screen title={t('more.links.Help')} footer={supportButton}>
      <ListCard>
        {topics.map(({ topic, icon }) => {
          const isOpen = topic === openTopic;
          return (
            <Stack key={topic} gap="xs" style={isOpen && styles.openTopic}>
              <ListRow
                icon={isNarrow ? undefined : icon}
                title={t(`help.questions.${topic}`)}
                aria-label={t(`help.questions.${topic}`)}
                aria-expanded={isOpen}
                trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
                onPress={() => setOpenTopic(isOpen ? null : topic)}
              />
              {isOpen && <Text>{t(`help.answers.${topic}`)}</Text>}
            </Stack>
          );
        })}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ openTopic: { paddingBottom: spacing.lg } });
