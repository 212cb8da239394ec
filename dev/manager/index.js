export { postAnnouncement } from './announcements.js';
export { postCharge } from './charges.js';
export { addExpense } from './expenses.js';
export { updateIncident } from './incidents.js';
export { createInvitation, inviteResident } from './invitations.js';
export { recordPayment, reversePayment } from './payments.js';
export { runScheduledJob } from './scheduledJobs.js';
