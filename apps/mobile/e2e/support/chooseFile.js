/** Presses the button named `buttonName`, and picks a .csv file that holds `lines`. */
export async function chooseCsvFile(app, buttonName, lines) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(buttonName);
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'bookings.csv', mimeType: 'text/csv', buffer });
}
