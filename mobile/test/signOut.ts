import { expectText, pressButton, selectTab } from './interactions';

export async function signOut() {
  await selectTab('Settings');
  await pressButton('Sign out');
  await expectText('Continue with email');
}
