import account from './account.json';
import charges from './charges.json';
import common from './common.json';
import contact from './contact.json';
import dashboard from './dashboard.json';
import expenses from './expenses.json';
import howToPay from './howToPay.json';
import incidents from './incidents.json';
import lock from './lock.json';
import notifications from './notifications.json';
import payments from './payments.json';
import settings from './settings.json';
import signIn from './signIn.json';
import statement from './statement.json';

export default {
  account,
  charges,
  common,
  contact,
  dashboard,
  expenses,
  howToPay,
  incidents,
  lock,
  notifications,
  payments,
  settings,
  signIn,
  statement,
};
