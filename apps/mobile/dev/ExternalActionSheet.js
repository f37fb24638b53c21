import { Button, Card, KeyValueRow, Sheet, Text } from '../components/ui';
import { useDevStore } from './devStore';

const TITLES = {
  whatsAppFile: 'WhatsApp would open',
  whatsAppText: 'WhatsApp would open',
  shareFile: 'The share sheet would open',
  shareText: 'The share sheet would open',
  print: 'The print dialog would open',
  openUrl: 'Another app would open',
};
const PAGE_WIDTH_PX = 794;
const PAGE_HEIGHT_PX = 1123;
const PREVIEW_WIDTH_PX = 280;

function downloadFile({ uri, fileName }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

function openPage(html) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

/** Shows, in the browser, what a phone would have handed to another app. */
export function ExternalActionSheet() {
  const action = useDevStore((state) => state.visibleAction);
  if (!action) return null;
  const { type, phone, fileName, text, url, html } = action;
  return (
    <Sheet title={TITLES[type]} onClose={() => useDevStore.setState({ visibleAction: null })}>
      {phone && <KeyValueRow label="To" value={`+91 ${phone}`} />}
      {fileName && <KeyValueRow label="File" value={fileName} />}
      {text || url ? (
        <Card tone="neutral">
          <Text selectable>{text || url}</Text>
        </Card>
      ) : null}
      {html && (
        <iframe
          title="Document"
          sandbox=""
          srcDoc={html}
          width={PAGE_WIDTH_PX}
          height={PAGE_HEIGHT_PX}
          style={{
            zoom: PREVIEW_WIDTH_PX / PAGE_WIDTH_PX,
            alignSelf: 'center',
            background: 'white',
          }}
        />
      )}
      {html && <Button variant="secondary" label="Open full size" onPress={() => openPage(html)} />}
      {fileName && !html && (
        <Button variant="secondary" label="Download" onPress={() => downloadFile(action)} />
      )}
    </Sheet>
  );
}
