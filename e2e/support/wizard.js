import { drawPortrait } from '../../backend/sample/portraits.js';
import { button, expect, field } from './fixtures.js';

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export async function signUp(page, login) {
  await button(page, 'Sign up').click();
  await field(page, 'Phone number or e-mail').fill(login);
  await field(page, 'Password').fill('correct horse');
  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await button(page, 'Create account').click();
}

export async function fillAbout(
  page,
  { nickname, gender = 'Woman', birthDate = '1996-05-20', height = '165' },
) {
  await field(page, 'Nickname').fill(nickname);
  await choose(page, gender);
  await field(page, 'Birth date').fill(birthDate);
  await field(page, 'Height (cm)').fill(height);
  await choose(page, 'Master’s');
  await button(page, /^City/).click();
  await choose(page, 'Tainan');
}

export async function pickFiles(page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (await chooser).setFiles(files);
}

export function drawPortraits(count, gender = 'female') {
  const draw = async (_, pose) => ({
    name: `${pose}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await drawPortrait({ seed: 7, gender, pose }),
  });
  return Promise.all(Array.from({ length: count }, draw));
}

export const pickPortraits = async (page, count, gender) =>
  pickFiles(page, await drawPortraits(count, gender));

export async function addPortraits(page, count, gender) {
  await pickPortraits(page, count, gender);
  await expect(button(page, `Photo ${count}`)).toBeEnabled();
}
