import { launchOnDebt } from '../app';
import { pressButton } from '../interactions';
import { createLender } from '../server';

async function launchWithDebtor(debtorFields?) {
  const lender = await createLender({ plan: 'free' });
  const debtor = await lender.createDebtor(debtorFields);
  await lender.createDebt({ debtorId: debtor.id });
  const { services } = await launchOnDebt(lender);
  return services.sharing;
}

describe('the debtor’s link', () => {
  it('is copied', async () => {
    const sharing = await launchWithDebtor();

    await pressButton('Copy link');

    expect(sharing.copyText).toHaveBeenCalledWith(expect.stringMatching(/^http\S+\/d\/\S{32}$/));
  });

  it('is shared in a prepared reminder on the free plan', async () => {
    const sharing = await launchWithDebtor();

    await pressButton('Share reminder');

    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Hi Ana Ruiz, .* €50\.00 for “Concert tickets”, due Jun 1\. .*\/d\//),
    );
  });

  it('is shared in the debtor’s language', async () => {
    const sharing = await launchWithDebtor({ language: 'de' });

    await pressButton('Share reminder');

    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Hallo Ana Ruiz, .*50,00\s€.*1\. Juni/),
    );
  });
});
