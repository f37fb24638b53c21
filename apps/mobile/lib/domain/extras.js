/** The stored `description` of each extra that closing suggests, in English like the invoice. */
export const STANDARD_EXTRAS = { overtime: 'Overtime', generator: 'Generator', damages: 'Damages' };
