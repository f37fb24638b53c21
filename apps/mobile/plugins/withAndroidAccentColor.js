const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

const assignAccentColor = (value) => (colorsConfig) => {
  AndroidConfig.Colors.assignColorValue(colorsConfig.modResults, { name: COLOR_NAME, value });
  return colorsConfig;
};

function assignAccentStyle(stylesConfig) {
  AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return stylesConfig;
}

/** Replaces AppCompat's teal in the date and time pickers and the text selection handles. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const lightConfig = withAndroidColors(config, assignAccentColor(light));
  const darkConfig = withAndroidColorsNight(lightConfig, assignAccentColor(dark));
  return withAndroidStyles(darkConfig, assignAccentStyle);
};
