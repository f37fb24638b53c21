import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export const haptics = {
  /** Gives the light tap that follows a save. */
  notifySuccess: () => impactAsync(ImpactFeedbackStyle.Light),
};
