/** The garland and the navy behind it look the same in both colour schemes. */
export const brandColors = {
  navy: '#0E1F5B',
  marigold: '#F7B51E',
  saffron: '#F28A1B',
  leaf: '#3E9B5F',
};

const sharedColors = {
  accent: brandColors.marigold,
  onAccent: brandColors.navy,
  onHero: '#FFFFFF',
  onHeroSecondary: '#C5D0F5',
  heroDivider: '#3A4A85',
  banner: '#2B3147',
  onBanner: '#FFFFFF',
  shadow: '#0E1F5B40',
};

export const lightPalette = {
  colors: {
    ...sharedColors,
    primary: '#1B3A9C',
    onPrimary: '#FFFFFF',
    heading: brandColors.navy,
    hero: brandColors.navy,
    background: '#F6F7FB',
    surface: '#FFFFFF',
    track: '#E8EBF4',
    selectedSegment: '#FFFFFF',
    outline: '#E4E7F0',
    inputOutline: '#8790A8',
    chipOutline: '#C9CFDF',
    text: '#161B2E',
    secondaryText: '#5A627A',
    chartBar: '#C9D4F8',
    backdrop: '#0B102466',
  },
  tones: {
    primary: { foreground: '#1B3A9C', background: '#E6ECFF', border: '#C9D4F8' },
    success: { foreground: '#17663A', background: '#E1F4E8', border: '#B4DFC4' },
    warning: { foreground: '#7A4F00', background: '#FFEFC7', border: '#F0D38A' },
    danger: { foreground: '#A8231B', background: '#FCE5E3', border: '#F0B9B4' },
    auspicious: { foreground: '#6D2FA8', background: '#F1E7FB', border: '#DCC5F3' },
    neutral: { foreground: '#4A5269', background: '#ECEEF5', border: '#D8DCE8' },
  },
};

export const darkPalette = {
  colors: {
    ...sharedColors,
    primary: '#A9BDFF',
    onPrimary: brandColors.navy,
    heading: '#EEF2FF',
    hero: '#14235F',
    background: '#0C1020',
    surface: '#171C31',
    track: '#262C47',
    selectedSegment: '#35447F',
    outline: '#282F4A',
    inputOutline: '#6B7597',
    chipOutline: '#414A6B',
    text: '#E8EBF5',
    secondaryText: '#A5ADC6',
    chartBar: '#35447F',
    backdrop: '#000000A6',
    shadow: '#00000080',
  },
  tones: {
    primary: { foreground: '#A9BDFF', background: '#202C5C', border: '#35447F' },
    success: { foreground: '#7FDBA3', background: '#143524', border: '#245A3C' },
    warning: { foreground: '#FFD277', background: '#3B2D0C', border: '#634C16' },
    danger: { foreground: '#FFABA3', background: '#461B1A', border: '#722E2A' },
    auspicious: { foreground: '#D7B3FA', background: '#33204D', border: '#523478' },
    neutral: { foreground: '#B9C0D6', background: '#262C47', border: '#39405F' },
  },
};
