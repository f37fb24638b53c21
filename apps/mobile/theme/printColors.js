/** The colours of printed documents, which are on white paper in either theme. */
export const printColors = {
  text: '#161B2E',
  secondaryText: '#5A627A',
  heading: '#0E1F5B',
  primary: '#1B3A9C',
  primaryContainer: '#E6ECFF',
  accent: '#F7B51E',
  background: '#F6F7FB',
  outline: '#D5DAE8',
  warning: '#7A4F00',
  warningContainer: '#FFEFC7',
};
