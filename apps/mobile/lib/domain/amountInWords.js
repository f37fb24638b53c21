import { PAISE_PER_RUPEE } from './money';

const ONES = 'Zero One Two Three Four Five Six Seven Eight Nine'.split(' ');
const TEENS =
  'Ten Eleven Twelve Thirteen Fourteen Fifteen Sixteen Seventeen Eighteen Nineteen'.split(' ');
const TENS = 'Twenty Thirty Forty Fifty Sixty Seventy Eighty Ninety'.split(' ');
const SCALES = [
  { size: 10000000, name: 'Crore' },
  { size: 100000, name: 'Lakh' },
  { size: 1000, name: 'Thousand' },
  { size: 100, name: 'Hundred' },
];

function spellInteger(integer) {
  if (integer < 20) return [...ONES, ...TEENS][integer];
  const scale = SCALES.find(({ size }) => integer >= size);
  const head = scale
    ? `${spellInteger(Math.floor(integer / scale.size))} ${scale.name}`
    : TENS[Math.floor(integer / 10) - 2];
  const remainder = integer % (scale?.size ?? 10);
  return remainder === 0 ? head : `${head} ${spellInteger(remainder)}`;
}

/**
 * Spells an amount in English with lakh and crore: "Rupees One Lakh Eighteen Thousand Only".
 * @param {number} paise Not negative.
 * @returns {string}
 */
export function formatAmountInWords(paise) {
  const fraction = paise % PAISE_PER_RUPEE;
  const rupeeWords = `Rupees ${spellInteger((paise - fraction) / PAISE_PER_RUPEE)}`;
  return fraction > 0
    ? `${rupeeWords} and ${spellInteger(fraction)} Paise Only`
    : `${rupeeWords} Only`;
}
