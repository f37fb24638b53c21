/**
 * Finds the catalogue key of a preset. Records store a preset's English value, or free text.
 * @param {Record<string, string>} presets English values by catalogue key.
 * @param {string} value
 * @returns {string | undefined} Undefined for free text.
 */
export function findPresetKey(presets, value) {
  return Object.keys(presets).find((key) => presets[key].toLowerCase() === value.toLowerCase());
}
