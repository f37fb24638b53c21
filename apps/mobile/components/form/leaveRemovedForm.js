import { savingControls } from './useSubmit';

/**
 * Leaves the screen of a form whose record was removed, without asking about its unsaved edits.
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {{ goBack: () => void }} navigation
 */
export function leaveRemovedForm(form, navigation) {
  savingControls.add(form.control);
  navigation.goBack();
}
