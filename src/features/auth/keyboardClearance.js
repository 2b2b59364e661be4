/** Points kept visible below the caret: the rest of the field, its message and the submit button under it. */
export const SUBMIT_BUTTON_CLEARANCE = 124;
