import activity from './activity.json';
import attachments from './attachments.json';
import auth from './auth.json';
import common from './common.json';
import contacts from './contacts.json';
import debtors from './debtors.json';
import debts from './debts.json';
import errors from './errors.json';
import home from './home.json';
import imports from './imports.json';
import lock from './lock.json';
import money from './money.json';
import notifications from './notifications.json';
import paymentMethods from './paymentMethods.json';
import payments from './payments.json';
import plans from './plans.json';
import reminders from './reminders.json';
import series from './series.json';
import settings from './settings.json';
import splits from './splits.json';
import sync from './sync.json';
import widget from './widget.json';

export const es = {
  activity,
  attachments,
  auth,
  common,
  contacts,
  debtors,
  debts,
  errors,
  home,
  imports,
  lock,
  money,
  notifications,
  paymentMethods,
  payments,
  plans,
  reminders,
  series,
  settings,
  splits,
  sync,
  widget,
};
