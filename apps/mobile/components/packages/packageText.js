import { formatLineDescription } from '../../lib/domain/lineDescriptions';
import { formatRupees } from '../../lib/domain/money';
import { calculatePackagePrice } from '../../lib/domain/packages';

/** Lists what a package includes. `components` is undefined for a member who may not see prices. */
export function formatPackageContents(t, components) {
  return components?.map((component) => formatLineDescription(t, component)).join(', ');
}

/** Formats a package's price before tax, as in "₹1,50,000 + ₹850 per guest". */
export function formatPackagePrice(t, components) {
  const { fixedPaise, perGuestPaise } = calculatePackagePrice(components);
  const fixed = formatRupees(fixedPaise);
  const amount = formatRupees(perGuestPaise);
  if (perGuestPaise === 0) return fixed;
  return fixedPaise === 0
    ? t('packages.perGuest', { amount })
    : t('packages.fixedAndPerGuest', { fixed, amount });
}
