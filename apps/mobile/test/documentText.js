/** Returns a document's text without its markup. */
export function readDocumentText(html) {
  return html.replace(/<style>.*<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}
