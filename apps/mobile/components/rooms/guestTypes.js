/** The icon and tone of each `guestType`. */
export const GUEST_TYPE_STYLES = {
  guest: { tone: 'primary' },
  vip: { tone: 'warning', icon: 'star-outline' },
  host: { tone: 'warning', icon: 'crown-outline' },
};
