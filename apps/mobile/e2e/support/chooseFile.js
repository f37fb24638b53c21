/** Presses the button named `buttonName`, and picks `file`: a path, or Playwright's file payload. */
export async function chooseFile(app, buttonName, file) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(buttonName);
  await (await fileChooser).setFiles(file);
}

/** Presses the button named `buttonName`, and picks a .csv file that holds `lines`. */
export function chooseCsvFile(app, buttonName, lines) {
  const buffer = Buffer.from(lines.join('\r\n'));
  return chooseFile(app, buttonName, { name: 'bookings.csv', mimeType: 'text/csv', buffer });
}
