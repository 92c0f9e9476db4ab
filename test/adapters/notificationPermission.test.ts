import { toNotificationPermission } from '@/adapters/notifier/toNotificationPermission';

it.each([
  ['a grant', 'granted', true, 'granted'],
  ['iOS before its prompt', 'undetermined', true, 'undetermined'],
  ['Android 13 before its prompt', 'denied', true, 'undetermined'],
  ['a final refusal', 'denied', false, 'denied'],
])('maps the status for %s', (_title, status, canAskAgain, expected) => {
  expect(toNotificationPermission({ status, canAskAgain })).toBe(expected);
});
