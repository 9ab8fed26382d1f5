/** Picks the version that shows this text, on the sheet that a conflict opens. */
export async function chooseVersion(phone, text) {
  const sheet = phone.page.getByRole('dialog', { name: 'A colleague changed this too' });
  await sheet.getByRole('radio').filter({ hasText: text }).click();
  await phone.tap('Use my choice', sheet);
}
