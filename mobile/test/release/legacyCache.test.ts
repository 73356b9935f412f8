import storedState from './fixtures/storedState.json';
import { createReleasedDevice } from './releasedDevice';
import { selectBalances } from '../../src/shared/offline/account/accountSelectors';
import { writeAllRecords } from '../../src/shared/offline/cache/storedRecords';
import { signedOut } from '../../src/shared/session/sessionSlice';
import { startTestRuntime } from '../runtime';
import { setClock } from '../server';

let device;
let storedValues;

beforeEach(async () => {
  await setClock('2027-03-01T12:00:00Z');
  device = await createReleasedDevice(storedState);
  device.network.disconnect();
  storedValues = device.services.stateStorage.values;
});

describe('the cache of the release', () => {
  it('adds the sums of the debts that it omits to the balance', async () => {
    const cache = JSON.parse(storedValues.get('persist:cache'));
    const omittedBalances = { total: [{ currency: 'EUR', amountMinor: 100 }], byDebtorId: {} };
    const records = JSON.stringify({ ...JSON.parse(cache.records), cursor: null, omittedBalances });
    storedValues.set('persist:cache', JSON.stringify({ ...cache, records }));

    const runtime = await startTestRuntime(device);

    expect(runtime.select(selectBalances)).toEqual([{ currency: 'EUR', amountMinor: 20_300 }]);
  });

  it('is deleted at sign-out', async () => {
    const runtime = await startTestRuntime(device);

    runtime.dispatch(signedOut('requested'));
    await runtime.stop();

    expect(storedValues.has('persist:cache')).toBe(false);
  });

  it('is deleted at the first start with a filled record store', async () => {
    const runtime = await startTestRuntime(device);
    await runtime.stop();
    const records = runtime.select((state) => state.cache.records);
    await writeAllRecords(device.services.recordStore, records);

    await startTestRuntime(device);

    expect(storedValues.has('persist:cache')).toBe(false);
  });
});
