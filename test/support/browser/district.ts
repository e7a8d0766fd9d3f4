import { pickFile } from './helpers';
import { press } from './visit';

/** A planner's steps from a file to the agents' lists, by roles and labels. */

/** A CSV file of so many doors, thirty to a street, with a household behind every third. */
export function districtFile(doors) {
  const rows = Array.from({ length: doors }, (_, door) => {
    const street = `Straße ${Math.floor(door / 30) + 1}`;
    const household = door % 3 ? ',' : `Haushalt ${door},+49 30 23125000`;
    return `${street},${(door % 30) + 1},,12623,Berlin,${household}`;
  });
  const header = 'street,number,unit,postcode,city,customerName,phone';
  return Buffer.from([header, ...rows].join('\n'));
}

const untilOnServer = page =>
  page.getByText('The server has it all.').waitFor();

export async function previewFile(page, buffer) {
  await page.getByRole('tab', { name: 'Tasks' }).click();
  await press(page, 'Import CSV');
  await pickFile(page, 'Choose file', {
    name: 'district.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await page.getByRole('heading', { name: 'Preview' }).waitFor();
}

export async function saveImport(page) {
  await press(page, /^Import( good rows)?$/);
  await untilOnServer(page);
}

export async function planHandOut(page) {
  await press(page, 'Hand out these');
  await page.getByRole('checkbox', { name: 'All agents' }).click();
}

export async function saveHandOut(page) {
  await press(page, /^Create .* tasks$/);
  await untilOnServer(page);
}
