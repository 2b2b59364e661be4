import { createContext } from 'react';

/** Whether a `ListRow` draws a divider along its top edge. */
export const RowDividerContext = createContext(false);
