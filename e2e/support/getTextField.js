/** @param {string} name The whole label of the field. */
export function getTextField(page, name) {
  return page.getByRole('textbox', {name, exact: true});
}
