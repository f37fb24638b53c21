import { Platform } from 'react-native';
import Share, { Social } from 'react-native-share';

const WHATSAPP_APPS = [
  { packageName: 'com.whatsapp.w4b', social: Social.Whatsappbusiness },
  { packageName: 'com.whatsapp', social: Social.Whatsapp },
];

/**
 * Sends a PDF to a number's chat, preferring WhatsApp Business. Only Android allows this.
 * @param {{ phone?: string, uri: string, text?: string }} message `phone` has 10 digits.
 * @returns {Promise<boolean>} False when nothing was opened.
 */
export async function sendWhatsAppFile({ phone, uri, text }) {
  if (Platform.OS !== 'android') return false;
  for (const { packageName, social } of WHATSAPP_APPS) {
    // shareSingle opens the Play Store for an app that is absent.
    const { isInstalled } = await Share.isPackageInstalled(packageName);
    if (isInstalled) {
      await Share.shareSingle({
        social,
        url: uri,
        type: 'application/pdf',
        ...(text && { message: text }),
        ...(phone && { whatsAppNumber: `91${phone}` }),
      });
      return true;
    }
  }
  return false;
}
