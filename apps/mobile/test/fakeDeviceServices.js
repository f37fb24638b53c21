import { Pressable, TextInput, View } from 'react-native';

/** Takes a value by `fireEvent.changeText(screen.getByLabelText('Picked date'), '2026-12-12')`. */
function FakeDateTimePicker({ mode, value, onConfirm, onDismiss }) {
  return (
    <View>
      <TextInput aria-label={`Picked ${mode}`} value={value} onChangeText={onConfirm} />
      <Pressable role="button" aria-label="Dismiss picker" onPress={onDismiss} />
    </View>
  );
}

/** Creates the services that screens use, as Jest mock functions that succeed. */
export function createFakeDeviceServices({ launchUrl = null } = {}) {
  const pushGateway = {
    register: jest.fn(async () => {}),
    refresh: jest.fn(async () => {}),
    clear: jest.fn(async () => {}),
    onMessage: jest.fn(() => () => {}),
  };
  return {
    getDeviceLanguages: () => ['en'],
    DateTimePicker: FakeDateTimePicker,
    snackbar: { show: jest.fn() },
    haptics: { notifySuccess: jest.fn() },
    linking: {
      getUrlPrefix: () => 'toran://',
      takeLaunchUrl: () => launchUrl,
      openUrl: jest.fn(async () => {}),
    },
    printing: {
      createPdf: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
      print: jest.fn(async () => {}),
    },
    files: {
      writeBytes: jest.fn(async (fileName) => `file:///cache/${fileName}`),
      readBytes: jest.fn(async () => Uint8Array.from(Buffer.from('%PDF-1.4'))),
    },
    sharing: {
      sendWhatsAppFile: jest.fn(async () => true),
      sendWhatsAppText: jest.fn(async () => true),
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    pushGateway,
    createPushGateway: () => pushGateway,
  };
}
