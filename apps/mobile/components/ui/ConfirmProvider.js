import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radii, spacing } from '../../theme';
import { Button } from './Button';
import { Stack } from './Layout';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

/**
 * @typedef {object} Confirmation
 * @property {string} title The question.
 * @property {string} [message] Its consequences.
 * @property {string} [confirmLabel] The verb of the action.
 * @property {string} [cancelLabel] The way out.
 * @property {boolean} [destructive] Whether the action loses something.
 */

const ConfirmContext = createContext(null);

/** @returns {(confirmation: Confirmation) => Promise<boolean>} Asks, and resolves with the answer. */
export function useConfirm() {
  return useContext(ConfirmContext);
}

/** Shows the dialogs of `useConfirm`. */
export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ confirmation, resolve }));
  }, []);

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request.confirmation} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

// The backdrop does not dismiss it, because the end of a double tap would.
function ConfirmDialog({ title, message, confirmLabel, cancelLabel, destructive, onAnswer }) {
  const { t } = useTranslation();
  return (
    <Portal>
      <ModalLayer title={title} onClose={() => onAnswer(false)}>
        <Dialog
          visible
          dismissable={false}
          dismissableBackButton
          onDismiss={() => onAnswer(false)}
          style={styles.dialog}
        >
          <View role="alertdialog" aria-label={title} style={styles.content}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message ? <Text color="secondaryText">{message}</Text> : null}
            </ScrollView>
            <Stack gap="xs">
              <Button
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel ?? t('common.confirm')}
                onPress={() => onAnswer(true)}
              />
              <Button
                variant="text"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => onAnswer(false)}
              />
            </Stack>
          </View>
        </Dialog>
      </ModalLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '85%', borderRadius: radii.sheet },
  content: {
    flexShrink: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  text: { gap: spacing.sm },
});
