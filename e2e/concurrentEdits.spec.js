import {editConcurrently, flagAllergy} from './support/concurrentEdits';
import {expect, getButton, test} from './support/fixtures';

test('allergies flagged on two offline devices both stay, and one review ends it on both', async ({
  page,
  signIn,
  openSecondDevice,
}) => {
  await signIn({clients: [{name: 'Mara Vint'}]});
  const secondPage = await openSecondDevice();
  await editConcurrently([page, secondPage], (device, index) => flagAllergy(device, ['Latex', 'Gel pads'][index]));
  await getButton(page, /^Mara Vint/).click();
  await getButton(secondPage, /^Mara Vint/).click();
  await expect(page.getByLabel(/^Allergy: Gel pads\sLatex$/)).toBeVisible();

  await getButton(secondPage, 'Keep both').click();

  await expect(page.getByText('Also written on another device')).toBeHidden();
  await expect(page.getByLabel(/^Allergy: Gel pads\sLatex$/)).toBeVisible();
});
