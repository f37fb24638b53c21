export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { input: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, control: 52, tile: 40 };

/** A snackbar's distance from the bottom, which clears the tab bar and a floating button above it. */
export const SNACKBAR_MARGIN = 148;
