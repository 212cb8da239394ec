import { openNotificationTarget } from '../../navigation/openNotificationTarget';

function getNavigateArguments(payload) {
  const navigate = jest.fn();
  openNotificationTarget({ navigate }, { notificationId: 'n1', ...payload });
  return navigate.mock.calls[0];
}

test.each([
  ['charge', 'c1', ['ChargeDetail', { chargeId: 'c1' }]],
  ['payment', 'p1', ['PaymentDetail', { paymentId: 'p1' }]],
  ['incident', 'i1', ['IncidentDetail', { incidentId: 'i1' }]],
  [
    'expense_month',
    '2026-03',
    ['Tabs', { screen: 'Expenses', params: { month: '2026-03' } }, { pop: true }],
  ],
])('target type %s opens its screen', (targetType, targetId, expected) => {
  expect(getNavigateArguments({ targetType, targetId })).toEqual(expected);
});

test.each([
  [null, null],
  ['meeting', 'm1'],
  ['constructor', 'c1'],
  ['charge', null],
  ['charge', 42],
  ['payment', 'a/b'],
  ['incident', '..'],
  ['incident', '__reserved__'],
  ['incident', 'x'.repeat(257)],
  ['expense_month', '2026-13'],
  ['expense_month', 'March'],
])('target type %p with id %p opens the text of the notification', (targetType, targetId) => {
  expect(getNavigateArguments({ targetType, targetId })).toEqual([
    'NotificationDetail',
    { notificationId: 'n1' },
  ]);
});

test('a push with no target and no notification id opens the inbox', () => {
  expect(getNavigateArguments({ notificationId: null })).toEqual(['Inbox']);
});
