/**
 * Each language's own name and its directory of catalogues. A catalogue is evaluated when its
 * language is first used.
 */
export const LANGUAGES = {
  en: { name: 'English', catalogues: require.context('./en') },
  hi: { name: 'हिन्दी', catalogues: require.context('./hi') },
  mr: { name: 'मराठी', catalogues: require.context('./mr') },
  gu: { name: 'ગુજરાતી', catalogues: require.context('./gu') },
  ta: { name: 'தமிழ்', catalogues: require.context('./ta') },
  te: { name: 'తెలుగు', catalogues: require.context('./te') },
  kn: { name: 'ಕನ್ನಡ', catalogues: require.context('./kn') },
  bn: { name: 'বাংলা', catalogues: require.context('./bn') },
};
