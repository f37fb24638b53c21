import { v4 as createUuid } from 'uuid';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { recordExternalAction, useDevStore } from './devStore';

// A browser cannot render HTML to a PDF file, so a fake PDF is this header followed by the HTML.
const FAKE_PDF_HEADER = '%PDF-1.4 fake\n';

const filesByUri = new Map();

async function writeFile(fileName, content) {
  const blob = new Blob([content]);
  const text = await blob.text();
  const html = text.startsWith(FAKE_PDF_HEADER) ? text.slice(FAKE_PDF_HEADER.length) : undefined;
  const uri = URL.createObjectURL(blob);
  filesByUri.set(uri, { uri, fileName, html });
  return uri;
}

async function sendToWhatsApp(action) {
  const { isWhatsAppInstalled } = useDevStore.getState();
  if (isWhatsAppInstalled) recordExternalAction(action);
  return isWhatsAppInstalled;
}

const network = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    if (!navigator.onLine) notifyListener();
    return () => controller.abort();
  },
};

/** Creates the stand-ins for the native modules that a browser lacks. */
export function createBrowserServices() {
  return {
    deviceName: 'Browser',
    // expo-crypto's randomUUID needs a secure context, which a LAN address is not.
    createId: () => createUuid(),
    network,
    DateTimePicker: BrowserDateTimePicker,
    haptics: { notifySuccess: async () => {} },
    secureStore: {
      getItem: async (key) => localStorage.getItem(`secure.${key}`),
      setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`secure.${key}`),
    },
    linking: {
      getUrlPrefix: () => location.origin,
      takeLaunchUrl: () => location.href,
      openUrl: async (url) => recordExternalAction({ type: 'openUrl', url }),
    },
    files: {
      writeBytes: writeFile,
      readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    },
    printing: {
      createPdf: ({ html, fileName }) => writeFile(fileName, FAKE_PDF_HEADER + html),
      print: async ({ html }) => recordExternalAction({ type: 'print', html }),
    },
    sharing: {
      sendWhatsAppFile: (message) =>
        sendToWhatsApp({ type: 'whatsAppFile', ...message, ...filesByUri.get(message.uri) }),
      sendWhatsAppText: (message) => sendToWhatsApp({ type: 'whatsAppText', ...message }),
      shareFile: async (file) =>
        recordExternalAction({ type: 'shareFile', ...file, ...filesByUri.get(file.uri) }),
      shareText: async (text) => recordExternalAction({ type: 'shareText', text }),
    },
  };
}
