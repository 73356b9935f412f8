import { createDevice } from '../device';
import recordedServerValues from './fixtures/serverValues.json';
import recordedState from './fixtures/storedState.json';
import { createPdfFile } from '../fakes/files';

/** Returns the recorded state with the ids, tokens and instants of `serverValues` in it. */
export function substituteServerValues(serverValues) {
  let json = JSON.stringify(recordedState);
  for (const [name, recordedValue] of Object.entries(recordedServerValues)) {
    json = json.replaceAll(recordedValue, serverValues[name]);
  }
  return JSON.parse(json);
}

/** Returns a device that holds only `storedState`, as it does at the first start after an update. */
export async function createReleasedDevice(storedState, serviceOverrides?) {
  const session = JSON.parse(storedState.secureStore.session);
  const device = await createDevice({ session }, serviceOverrides);
  const { stateStorage, fileStore } = device.services;

  for (const [key, value] of Object.entries(storedState.asyncStorage)) {
    await stateStorage.setItem(key, value);
  }
  for (const [key, base64Content] of Object.entries(storedState.base64FileCopies)) {
    await fileStore.saveCopy(key, createPdfFile({ bytes: Buffer.from(base64Content, 'base64') }));
  }
  return device;
}
