/** The GST state codes, with the English names that tax documents use and ISO 3166-2 regions. */
export const STATES = [
  { code: '01', name: 'Jammu and Kashmir', region: 'IN-JK' },
  { code: '02', name: 'Himachal Pradesh', region: 'IN-HP' },
  { code: '03', name: 'Punjab', region: 'IN-PB' },
  { code: '04', name: 'Chandigarh', region: 'IN-CH' },
  { code: '05', name: 'Uttarakhand', region: 'IN-UK' },
  { code: '06', name: 'Haryana', region: 'IN-HR' },
  { code: '07', name: 'Delhi', region: 'IN-DL' },
  { code: '08', name: 'Rajasthan', region: 'IN-RJ' },
  { code: '09', name: 'Uttar Pradesh', region: 'IN-UP' },
  { code: '10', name: 'Bihar', region: 'IN-BR' },
  { code: '11', name: 'Sikkim', region: 'IN-SK' },
  { code: '12', name: 'Arunachal Pradesh', region: 'IN-AR' },
  { code: '13', name: 'Nagaland', region: 'IN-NL' },
  { code: '14', name: 'Manipur', region: 'IN-MN' },
  { code: '15', name: 'Mizoram', region: 'IN-MZ' },
  { code: '16', name: 'Tripura', region: 'IN-TR' },
  { code: '17', name: 'Meghalaya', region: 'IN-ML' },
  { code: '18', name: 'Assam', region: 'IN-AS' },
  { code: '19', name: 'West Bengal', region: 'IN-WB' },
  { code: '20', name: 'Jharkhand', region: 'IN-JH' },
  { code: '21', name: 'Odisha', region: 'IN-OD' },
  { code: '22', name: 'Chhattisgarh', region: 'IN-CG' },
  { code: '23', name: 'Madhya Pradesh', region: 'IN-MP' },
  { code: '24', name: 'Gujarat', region: 'IN-GJ' },
  { code: '26', name: 'Dadra and Nagar Haveli and Daman and Diu', region: 'IN-DH' },
  { code: '27', name: 'Maharashtra', region: 'IN-MH' },
  { code: '29', name: 'Karnataka', region: 'IN-KA' },
  { code: '30', name: 'Goa', region: 'IN-GA' },
  { code: '31', name: 'Lakshadweep', region: 'IN-LD' },
  { code: '32', name: 'Kerala', region: 'IN-KL' },
  { code: '33', name: 'Tamil Nadu', region: 'IN-TN' },
  { code: '34', name: 'Puducherry', region: 'IN-PY' },
  { code: '35', name: 'Andaman and Nicobar Islands', region: 'IN-AN' },
  { code: '36', name: 'Telangana', region: 'IN-TS' },
  { code: '37', name: 'Andhra Pradesh', region: 'IN-AP' },
  { code: '38', name: 'Ladakh', region: 'IN-LA' },
];

const STATES_BY_CODE = new Map(STATES.map((state) => [state.code, state]));
const UTGST_STATE_CODES = ['04', '26', '31', '35', '38'];

/**
 * Tests whether `code` is a current GST state code.
 * @param {string} code
 * @returns {boolean}
 */
export function isStateCode(code) {
  return STATES_BY_CODE.has(code);
}

/**
 * Returns the state with a valid GST state code.
 * @param {string} stateCode
 * @returns {{ code: string, name: string, region: string }}
 */
export function getState(stateCode) {
  return STATES_BY_CODE.get(stateCode);
}

/**
 * Returns the name of the state's half of intra-state GST.
 * @param {string} stateCode The supplier's state.
 * @returns {'SGST' | 'UTGST'}
 */
export function getStateTaxName(stateCode) {
  return UTGST_STATE_CODES.includes(stateCode) ? 'UTGST' : 'SGST';
}
