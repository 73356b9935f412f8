import * as Notifications from 'expo-notifications';

import { describePlatform } from '../../../test/describePlatform';
import { notificationCenter } from '../notificationCenter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPresentedNotificationsAsync: jest.fn(async () => []),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall;
const MESSAGE = { id: '7', debtId: 'debt-1', title: 'Title', body: 'Body' };
const RESPONSE = { notification: { request: { content: { data: { debtId: 'debt-1' } } } } };

it('shows a message at once, under its id', async () => {
  await notificationCenter.showMessage(MESSAGE);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '7',
    content: {
      title: 'Title',
      body: 'Body',
      data: { debtId: 'debt-1', isRedacted: false },
      sound: true,
    },
    trigger: { channelId: 'debt-alerts' },
  });
});

it('shows notifications in the foreground too', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports a tap', () => {
  const listener = jest.fn();
  notificationCenter.onOpen(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(RESPONSE);

  expect(listener.mock.calls).toEqual([['debt-1']]);
});

it('reports the tap that started the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

  notificationCenter.onOpen(listener);

  expect(listener.mock.calls).toEqual([['debt-1']]);
});

it('clears a reported tap', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

  notificationCenter.onOpen(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('dismisses the shown notifications in clearMessages', async () => {
  await notificationCenter.clearMessages();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('dismisses only the shown notifications that are not redacted', async () => {
  await notificationCenter.showMessage(MESSAGE);
  await notificationCenter.showMessage({ ...MESSAGE, id: '8', isRedacted: true });
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce(
    Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => ({ request })),
  );

  await notificationCenter.dismissUnredactedMessages();

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['7']]);
});

it('cancels scheduled notifications in dismissUnredactedMessages', async () => {
  await notificationCenter.dismissUnredactedMessages();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
});

it('clears an unhandled tap in clearMessages', async () => {
  await notificationCenter.clearMessages();

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

describePlatform('android', () => {
  it.each([
    ['a request', () => notificationCenter.permission.request()],
    ['a message', () => notificationCenter.showMessage(MESSAGE)],
  ])('creates the channel for %s', async (_description, runOperation) => {
    await runOperation();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('debt-alerts', {
      name: 'Debt alerts',
      importance: 6,
    });
  });
});
