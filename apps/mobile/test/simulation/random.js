import { createHash } from 'node:crypto';
import { v4 as createUuid } from 'uuid';

/** Creates a source of random choices that `seed` determines. */
export function createRandom(seed) {
  let drawCount = 0;
  const drawBytes = () => createHash('md5').update(`${seed}/${++drawCount}`).digest();
  const pickInteger = (limit) => drawBytes().readUInt32BE() % limit;
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(items.length)],
    hasChance: (percent) => pickInteger(100) < percent,
    createId: () => createUuid({ random: drawBytes() }),
  };
}
