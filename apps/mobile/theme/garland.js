import { brandColors } from './palettes.js';

export const SWAG_WIDTH = 64;
export const GARLAND_HEIGHT = 44;

const FLOWERS_PER_SWAG = 7;
const FLOWER_RADIUS = 4.7;
const SWAG_DEPTH = 15;

/**
 * Lays out a marigold garland, for the app's art and its icons.
 * @param {number} swagCount The number of curves; a mango leaf hangs at both ends of each.
 * @returns {{ flowers: object[], leaves: object[] }} SVG attributes of circles and paths.
 */
export function buildGarlandShapes(swagCount) {
  const flowers = Array.from({ length: swagCount * FLOWERS_PER_SWAG + 1 }, (_, flowerIndex) => {
    const indexInSwag = flowerIndex % FLOWERS_PER_SWAG;
    const distanceFromEnd = Math.min(indexInSwag, FLOWERS_PER_SWAG - indexInSwag);
    return {
      cx: (flowerIndex * SWAG_WIDTH) / FLOWERS_PER_SWAG,
      cy: FLOWER_RADIUS + SWAG_DEPTH * Math.sin((Math.PI * indexInSwag) / FLOWERS_PER_SWAG),
      r: FLOWER_RADIUS,
      fill: distanceFromEnd % 2 === 0 ? brandColors.marigold : brandColors.saffron,
    };
  });
  const leaves = Array.from({ length: swagCount + 1 }, (_, leafIndex) => ({
    d: `M${leafIndex * SWAG_WIDTH} 9 q-10 15 0 34 q10 -19 0 -34z`,
    fill: brandColors.leaf,
  }));
  return { flowers, leaves };
}
