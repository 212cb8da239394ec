import {
  formatDate,
  formatMoney,
  formatMonth,
  getRemainingCents,
  isolateText,
  isPaymentReversed,
} from '@dwira/domain';
import { getTranslator } from './notificationText.js';

// Each builder derives the item's id from its cause, so a repeated event builds the same id.

export function buildReminderItem({ charge, resident, currency, businessDate }) {
  const { locale } = resident;
  const t = getTranslator(locale);
  return {
    id: `reminder_${charge.id}_${businessDate}_${resident.id}`,
    residentId: resident.id,
    type: 'reminder',
    title: t(charge.dueDate === businessDate ? 'reminder.dueTodayTitle' : 'reminder.dueSoonTitle'),
    body: t('reminder.body', {
      label: isolateText(charge.label.trim() || formatMonth(charge.period, locale)),
      amount: formatMoney(getRemainingCents(charge), locale, currency),
      date: formatDate(charge.dueDate, locale),
    }),
    targetType: 'charge',
    targetId: charge.id,
  };
}

/** `changedAt` is the Timestamp of the write that recorded or reversed `payment`. */
export function buildPaymentItem({ payment, resident, currency, changedAt }) {
  const { locale } = resident;
  const t = getTranslator(locale);
  const state = isPaymentReversed(payment) ? 'reversed' : 'recorded';
  return {
    id: `payment_${payment.id}_${changedAt.valueOf()}_${resident.id}`,
    residentId: resident.id,
    type: 'payment_recorded',
    isReversal: isPaymentReversed(payment),
    title: t(`payment.${state}.title`),
    body: t(`payment.${state}.body`, {
      amount: formatMoney(payment.amountCents, locale, currency),
      date: formatDate(payment.date, locale),
    }),
    targetType: 'payment',
    targetId: payment.id,
    createdAt: changedAt,
  };
}

/** `newNote` is null unless the write at `changedAt` added or edited the manager's note. */
export function buildIncidentItem({ incident, resident, hasStatusChanged, newNote, changedAt }) {
  const t = getTranslator(resident.locale);
  const incidentTitle = isolateText(incident.title);
  return {
    id: `incident_${incident.id}_${changedAt.valueOf()}`,
    residentId: resident.id,
    type: 'incident_update',
    title: t(hasStatusChanged ? `incident.statusTitle.${incident.status}` : 'incident.noteTitle'),
    body: newNote
      ? t('incident.bodyWithNote', { title: incidentTitle, note: isolateText(newNote) })
      : incidentTitle,
    targetType: 'incident',
    targetId: incident.id,
    createdAt: changedAt,
  };
}
