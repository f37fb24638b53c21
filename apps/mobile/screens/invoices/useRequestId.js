import { useState } from 'react';

import { useActions } from '../../store/hooks';

/**
 * Returns the id of the invoice or credit note that a screen issues. It is the same for every attempt,
 * so that a retry after a lost response takes no second number.
 * @returns {string}
 */
export function useRequestId() {
  const { createId } = useActions();
  const [id] = useState(createId);
  return id;
}
