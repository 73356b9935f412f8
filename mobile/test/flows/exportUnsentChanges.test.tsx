import { waitFor } from '@testing-library/react-native';

import { readFile } from '../fakes/files';
import { expectText, pressButton, selectTab } from '../interactions';
import { buildDebtEdit, launchWithQueuedWrites } from '../unsentChanges';

describe('an export with an unsent edit', () => {
  async function exportDebts(getFault) {
    const { network, services } = await launchWithQueuedWrites((debt) => [
      buildDebtEdit(debt, { title: 'Opera' }),
    ]);
    await pressButton('Back');
    await selectTab('Settings');
    network.injectFaults(getFault);
    await pressButton('Export debts');
    return services.sharing.shareFile;
  }

  function failEdits({ method }) {
    return method === 'PATCH' ? 'serverError' : 'none';
  }

  it('sends the edit first', async () => {
    const shareFile = await exportDebts(() => 'none');

    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    expect(String(readFile(shareFile.mock.lastCall[0].uri))).toContain('Opera');
  });

  it('lists the edit if it cannot be sent', async () => {
    const shareFile = await exportDebts(failEdits);

    await expectText(/• Edit debt · Opera/);
    expect(shareFile).not.toHaveBeenCalled();
  });

  it('continues without the edit after confirmation', async () => {
    const shareFile = await exportDebts(failEdits);

    await pressButton('Export anyway');

    await waitFor(() => expect(shareFile).toHaveBeenCalledTimes(1));
  });
});
