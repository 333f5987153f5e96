/** `wallTime` is 'YYYY-MM-DDTHH:mm' in the field's time zone. */
export async function pickDateTime(page, label, wallTime) {
  await page.getByRole('button', {name: new RegExp(`^${label}`)}).click();
  await page.getByLabel(`${label} picker`).fill(wallTime);
}

/** Chooses the option that `searchText` finds in the searchable select field `label`. */
export async function selectOption(page, label, searchText) {
  await page.getByRole('button', {name: new RegExp(`^${label}`)}).click();
  await page.getByRole('searchbox').fill(searchText);
  await page.getByRole('radio', {name: searchText}).click();
}

/** Presses the button `buttonName`, and answers the picker that it opens with `file`. */
export async function chooseFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: buttonName}).click();
  await (await fileChooser).setFiles(file);
}

export async function createImageFile(page, name = 'photo.png') {
  const buffer = await page.screenshot({clip: {x: 0, y: 0, width: 320, height: 120}});
  return {name, mimeType: 'image/png', buffer};
}
