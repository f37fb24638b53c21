import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAsyncAction } from '../../components/form';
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
import { useServices } from '../../lib/services/ServicesContext';
import { useClientConfig } from '../../store/useServerData';
import { spacing } from '../../theme';

const TOPIC_ICONS = {
  checkDate: 'calendar-search',
  holdSlot: 'timer-sand',
  enquiry: 'phone-in-talk-outline',
  payment: 'cash',
  invoice: 'file-document-outline',
  rooms: 'bed-outline',
  catering: 'silverware-fork-knife',
  moveOrCancel: 'calendar-edit',
  offline: 'cloud-off-outline',
  team: 'account-group-outline',
};

/** Short answers for the commonest jobs, one open at a time, and the support chat link. */
export function HelpScreen() {
  const { t } = useTranslation();
  const { linking } = useServices();
  const isNarrow = useIsNarrow();
  const [openTopic, setOpenTopic] = useState(null);
  const supportUrl = useClientConfig()?.supportUrl;
  const openSupport = useAsyncAction(() => linking.openUrl(supportUrl));
  const supportButton = supportUrl && (
    <Button icon="chat-question-outline" label={t('settings.support')} onPress={openSupport.run} />
  );

  return (
    <Screen title={t('more.links.Help')} footer={supportButton}>
      <ListCard>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => {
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
