import { documentIdSchema, monthSchema } from '@dwira/domain';
import * as v from 'valibot';
import { openTab } from './openTab';

const DETAIL_ROUTE_BY_TARGET_TYPE = new Map([
  ['charge', { name: 'ChargeDetail', paramName: 'chargeId' }],
  ['payment', { name: 'PaymentDetail', paramName: 'paymentId' }],
  ['incident', { name: 'IncidentDetail', paramName: 'incidentId' }],
]);

/** Returns `{ name, params, isTab }`, or null when the target is absent, unknown or malformed. */
export function getTargetRoute({ targetType, targetId }) {
  if (targetType === 'expense_month' && v.is(monthSchema, targetId)) {
    return { name: 'Expenses', params: { month: targetId }, isTab: true };
  }
  const route = DETAIL_ROUTE_BY_TARGET_TYPE.get(targetType);
  if (!route || !v.is(documentIdSchema, targetId)) return null;
  return { name: route.name, params: { [route.paramName]: targetId }, isTab: false };
}

/** Opens the target of an inbox item or a push, or the notification's text when it has none. */
export function openNotificationTarget(navigation, { notificationId, targetType, targetId }) {
  const route = getTargetRoute({ targetType, targetId });
  if (route?.isTab) {
    openTab(navigation, route.name, route.params);
  } else if (route) {
    navigation.navigate(route.name, route.params);
  } else if (v.is(documentIdSchema, notificationId)) {
    navigation.navigate('NotificationDetail', { notificationId });
  } else {
    navigation.navigate('Inbox');
  }
}
