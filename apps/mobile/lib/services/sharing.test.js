import { canOpenURL, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { createSharing } from './sharing';
import { sendWhatsAppFile } from './whatsAppFiles';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(), openURL: jest.fn() }));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { isPackageInstalled: jest.fn(), shareSingle: jest.fn() },
  Social: { Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness' },
}));

const sharing = createSharing(sendWhatsAppFile);
const message = { phone: '9000000001', uri: 'file:///cache/Receipt.pdf' };

function installPackages(...packageNames) {
  Share.isPackageInstalled.mockImplementation(async (name) => ({
    isInstalled: packageNames.includes(name),
  }));
}

beforeEach(() => jest.resetAllMocks());

test('opens a chat with the country code and encoded text', async () => {
  canOpenURL.mockResolvedValue(true);

  await sharing.sendWhatsAppText({ phone: '9000000001', text: 'A&B #1' });

  expect(openURL).toHaveBeenCalledWith('whatsapp://send?phone=919000000001&text=A%26B%20%231');
});

test('reports that text was not sent when WhatsApp is absent', async () => {
  canOpenURL.mockResolvedValue(false);

  expect(await sharing.sendWhatsAppText({ text: 'Hello' })).toBe(false);
  expect(openURL).not.toHaveBeenCalled();
});

test('reports that a file was not sent when WhatsApp is absent', async () => {
  installPackages();

  expect(await sharing.sendWhatsAppFile(message)).toBe(false);
  expect(Share.shareSingle).not.toHaveBeenCalled();
});

test.each([
  ['com.whatsapp', 'whatsapp'],
  ['com.whatsapp.w4b', 'whatsappbusiness'],
])('sends a file to the chat in %s on Android only', async (packageName, social) => {
  installPackages(packageName);

  await sharing.sendWhatsAppFile(message);

  const options = {
    social,
    url: message.uri,
    type: 'application/pdf',
    whatsAppNumber: '919000000001',
  };
  expect(Share.shareSingle.mock.calls).toEqual(Platform.select({ android: [[options]], ios: [] }));
});
