// A string `name` must equal the accessible name. Pass a regular expression to match a part of it.

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });
export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
export const getRadio = (page, name) => page.getByRole('radio', { name, exact: true });
export const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });
