import { canOpenURL, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

async function sendWhatsAppText({ phone, text }) {
  const recipient = phone ? `phone=91${phone}&` : '';
  const url = `whatsapp://send?${recipient}text=${encodeURIComponent(text)}`;
  if (!(await canOpenURL(url))) return false;
  await openURL(url);
  return true;
}

/**
 * Creates the sharing service. Its WhatsApp methods resolve with false when they opened nothing.
 * @param {typeof import('./whatsAppFiles').sendWhatsAppFile} sendWhatsAppFile
 */
export function createSharing(sendWhatsAppFile) {
  return {
    sendWhatsAppFile,
    sendWhatsAppText,
    shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
    shareText: (text) => Share.share({ message: text }),
  };
}
