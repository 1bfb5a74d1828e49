import { advanceTime, enterText, pressButton, pressControl, renderApp } from '../../support/renderApp';
import { insertAnimalList } from '../../support/sampleData';

/** The prompt, then the listening timeout. */
const SILENT_ANSWER_MS = 7500;

export async function selectOption(fieldName, optionName) {
  await pressButton(fieldName);
  await pressControl('radio', optionName);
}

/** Stores the animal list and launches the app on it. `listOptions` are those of `insertAnimalList`. */
export async function openAnimalList(device, listOptions) {
  await renderApp(device, `/lists/${await insertAnimalList(device.database, listOptions)}`);
}

export async function openModePicker(device, listOptions) {
  await openAnimalList(device, listOptions);
  await pressButton('Start practice');
}

export async function startSession(device, modeName, listOptions) {
  await openModePicker(device, listOptions);
  await pressControl('radio', modeName);
  await pressButton('Start');
}

/** Ends while the feedback for the first item is shown. */
export const missFirstItem = (device) => advanceTime(device, SILENT_ANSWER_MS);

export async function enterSides(a, b) {
  await enterText('Side A · German', a);
  await enterText('Side B · English', b);
}

export async function deleteOpenList() {
  await pressButton('More actions');
  await pressButton('Delete list');
  await pressButton('Delete for good');
}

export async function pickFile(device, fileName, content) {
  device.provideFile(fileName, content);
  await pressButton('Choose file');
}
