import {
  addDaysToDate,
  addMonthsToMonth,
  getChargeStatus,
  getMonthOfDate,
  isPaymentReversed,
  REMINDER_LEAD_DAYS,
} from '@dwira/domain';
import {
  buildIncidentItem,
  buildPaymentItem,
  buildReminderItem,
} from '../../backend/services/notifications/inboxItems.js';
import { getInstant } from './calendar.js';

const ANNOUNCEMENTS = {
  'al-yasmine': {
    expenses: {
      title: 'Les dépenses du mois dernier sont en ligne',
      body: 'Consultez le détail des dépenses de la résidence et leurs justificatifs.',
    },
    meeting: {
      title: 'Assemblée générale annuelle',
      body: 'L’assemblée générale se tiendra le dernier samedi du mois prochain à 10 h, dans le hall du bloc A.\n\nÀ l’ordre du jour : approbation des comptes, budget de l’année et travaux de l’ascenseur. En cas d’absence, pensez à donner procuration.',
    },
  },
  'al-andalous': {
    expenses: {
      title: 'مصاريف الشهر الماضي متاحة',
      body: 'يمكنكم الاطلاع على تفاصيل مصاريف الإقامة وفواتيرها.',
    },
    meeting: {
      title: 'الجمع العام السنوي',
      body: 'ينعقد الجمع العام يوم السبت الأخير من الشهر المقبل على الساعة العاشرة صباحًا في بهو العمارة.\n\nجدول الأعمال: المصادقة على الحسابات وميزانية السنة وأشغال المصعد.',
    },
  },
};

function buildReminders(resident, charges, today) {
  const overdueCharges = charges.filter((charge) => getChargeStatus(charge, today) === 'overdue');
  return overdueCharges.map((charge) => {
    const businessDate = addDaysToDate(charge.dueDate, -REMINDER_LEAD_DAYS);
    // Nothing was paid yet on the day of the reminder.
    const item = buildReminderItem({ charge: { ...charge, paidCents: 0 }, resident, businessDate });
    return { ...item, createdAt: getInstant(businessDate, 0, '09:00') };
  });
}

function buildPaymentNotifications(resident, payments) {
  return [...payments.slice(-2), ...payments.filter(isPaymentReversed)].map((payment) =>
    buildPaymentItem({ payment, resident, changedAt: payment.reversedAt ?? payment.recordedAt }),
  );
}

function buildIncidentNotifications(resident, incidents) {
  return incidents
    .filter((incident) => incident.status !== 'submitted')
    .map((incident) =>
      buildIncidentItem({
        incident,
        resident,
        hasStatusChanged: true,
        newNote: incident.managerNote,
        changedAt: incident.updatedAt,
      }),
    );
}

function buildAnnouncements(resident, buildingId, today) {
  const { expenses, meeting } = ANNOUNCEMENTS[buildingId];
  const currentMonth = getMonthOfDate(today);
  return [
    {
      ...expenses,
      targetType: 'expense_month',
      targetId: addMonthsToMonth(currentMonth, -1),
      createdAt: getInstant(`${currentMonth}-01`, 0, '00:00'),
    },
    { ...meeting, targetType: '', targetId: '', createdAt: getInstant(today, -1, '16:00') },
  ].map((fields) => ({ ...fields, type: 'announcement', residentId: resident.id }));
}

/** Returns the inbox of `resident`, in which the newest `unreadCount` items are unread. */
export function buildNotifications({
  resident,
  buildingId,
  ledger,
  incidents,
  unreadCount,
  today,
}) {
  return [
    ...buildReminders(resident, ledger.charges, today),
    ...buildPaymentNotifications(resident, ledger.payments),
    ...buildIncidentNotifications(resident, incidents),
    ...buildAnnouncements(resident, buildingId, today),
  ]
    .sort((first, second) => second.createdAt - first.createdAt)
    .map((item, index) => ({
      ...item,
      id: `${resident.id}-${item.type}-${item.targetId || 'meeting'}`,
      readAt: index < unreadCount ? null : item.createdAt,
    }));
}
