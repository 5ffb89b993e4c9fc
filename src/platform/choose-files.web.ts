/** The browser's file dialog. It gives no files when it is dismissed. */
export function chooseFiles(
  attributes: Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'capture'>>,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true }, attributes);
  // Safari drops the choice unless the input is in the page.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}
