import { UNKNOWN_ENUM_VALUE } from '@dwira/domain';
import { getTranslator } from '../notifications/notificationText.js';

const TOGGLE_NAMES_BY_TYPE = {
  reminder: 'notifyReminders',
  payment_recorded: 'notifyPayments',
  incident_update: 'notifyIncidents',
};

export function isPushEnabled(notification, resident) {
  const toggleName = TOGGLE_NAMES_BY_TYPE[notification.type];
  return toggleName ? resident[toggleName] : true;
}

function getTextKey({ type, isReversal }) {
  if (isReversal) return 'payment_reversed';
  return type === UNKNOWN_ENUM_VALUE ? 'announcement' : type;
}

/**
 * Returns the push for `notification`. It passes through Apple or Google and shows on a locked
 * phone, so its text is fixed for each type and never taken from the inbox item.
 */
export function buildPushContent(notification, resident) {
  const t = getTranslator(resident.locale);
  const textKey = getTextKey(notification);
  return {
    title: t(`push.${textKey}.title`),
    message: t(`push.${textKey}.message`),
    // FCM accepts only strings as data values.
    payload: {
      targetType: notification.targetType ?? '',
      targetId: notification.targetId ?? '',
      notificationId: notification.id,
      residentId: resident.id,
    },
  };
}
