/** The stored `description` of each extra that closing suggests, in English like the invoice. */
export const STANDARD_EXTRAS = { overtime: 'Overtime', generator: 'Generator', damages: 'Damages' };

/**
 * Lists a venue's own extras, and then the standard ones that none of them mentions.
 * @param {import('../api/schema').components['schemas']['Venue']} venue
 * @returns {{ description: string, unitPaise?: number }[]}
 */
export function listExtraPresets({ extraPresets }) {
  const isMentioned = (name) =>
    extraPresets.some(({ description }) => description.toLowerCase().includes(name.toLowerCase()));
  const standardNames = Object.values(STANDARD_EXTRAS).filter((name) => !isMentioned(name));
  return [...extraPresets, ...standardNames.map((description) => ({ description }))];
}
