import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { describeIssue } from '../../lib/i18n/validation';

/**
 * Creates a react-hook-form form that a zod schema validates, with translated messages.
 * @param {{ schema: import('zod').ZodType } & import('react-hook-form').UseFormProps} options
 * @returns {import('react-hook-form').UseFormReturn} The form.
 */
export function useAppForm({ schema, ...formOptions }) {
  return useForm({ resolver: zodResolver(schema, { error: describeIssue }), ...formOptions });
}
