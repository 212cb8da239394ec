import {
  addDaysToDate,
  DEFAULT_LOCALE,
  getBusinessDate,
  INCIDENT_STATUSES,
  PAYMENT_METHODS,
  REMINDER_LEAD_DAYS,
} from '@dwira/domain';
import { Argument, Command, Option } from 'commander';
import { PORTS } from './addresses.js';
import { parseAmountCents } from './manager/amounts.js';
import * as actions from './manager/commandActions.js';
import { LISTINGS } from './manager/listing.js';
import { SCHEDULED_JOB_NAMES } from './manager/scheduledJobs.js';
import { isPortListening } from './scripts/ports.js';
import { RESIDENTS, YASMINE_BUILDING } from './seed/properties.js';
import { TEST_INVITATION } from './testLogins.js';

const today = getBusinessDate(Date.now());
const arrearsResident = RESIDENTS.find((resident) => resident.id === 'salma');
const unitOption = new Option('--unit <id>', 'unit').default(arrearsResident.unitId);
const buildingOption = new Option('--building <id>', 'building').default(YASMINE_BUILDING.id);

function createAmountOption(description, defaultText) {
  const option = new Option('--amount <amount>', description).argParser(parseAmountCents);
  return defaultText ? option.default(parseAmountCents(defaultText), defaultText) : option;
}

// Without this check the Admin SDK retries a refused connection for about a minute.
async function assertBackendRunning() {
  if (await isPortListening(PORTS.firestore)) return;
  throw new Error('the backend is not running: start `npm run dev` or `npm run dev:backend` first');
}

const program = new Command('npm run manager --')
  .description("Acts as the property manager's console on the local emulators.")
  .hook('preAction', assertBackendRunning);

program
  .command('invite')
  .description('create an invitation link, and the resident if the email is new')
  .option('--email <email>', 'email of the resident', TEST_INVITATION.email)
  .option('--name <fullName>', 'full name, required for a new resident')
  .option('--phone <phone>', 'phone number of a new resident')
  .option('--locale <locale>', 'language of a new resident', DEFAULT_LOCALE)
  .addOption(unitOption)
  .action(actions.runInvite);

program
  .command('post-charge')
  .description('post a charge to a unit')
  .addOption(unitOption)
  .addOption(createAmountOption('amount, such as "1 200,50" or 1200.5', '350'))
  .option('--label <text>', 'label', 'Appel de fonds exceptionnel')
  .option('--due-date <YYYY-MM-DD>', 'due date', addDaysToDate(today, REMINDER_LEAD_DAYS))
  .option('--period <YYYY-MM>', 'period (default: the month of the due date)')
  .action(actions.runPostCharge);

program
  .command('record-payment')
  .description('record a payment and allocate it to the oldest unpaid charges')
  .addOption(unitOption)
  .addOption(createAmountOption('amount (default: what remains on the oldest unpaid charge)'))
  .addOption(new Option('--method <method>', 'method').choices(PAYMENT_METHODS).default('transfer'))
  .option('--date <YYYY-MM-DD>', 'payment date', today)
  .option('--reference <text>', 'cheque number or transfer reference')
  .option('--payer <name>', 'name to print on the receipt')
  .action(actions.runRecordPayment);

program
  .command('reverse-payment')
  .description('reverse a payment and reopen its charges')
  .argument('[paymentId]', "payment (default: the unit's latest)")
  .addOption(unitOption)
  .action(actions.runReversePayment);

program
  .command('add-expense')
  .description('add a building expense')
  .addOption(buildingOption)
  .addOption(createAmountOption("amount, negative for a supplier's refund", '480'))
  .option('--category <key>', 'category', 'repairs')
  .option('--description <text>', 'description', 'Remplacement d’une serrure')
  .option('--date <YYYY-MM-DD>', 'expense date', today)
  .option('--attachment-url <url>', 'address of the invoice')
  .action(actions.runAddExpense);

program
  .command('update-incident')
  .description("set an incident's status or note; with neither option, resolve it")
  .argument('[incidentId]', 'incident', 'salma-elevator')
  .addOption(new Option('--status <status>', 'new status').choices(INCIDENT_STATUSES))
  .option('--note <text>', 'note for the resident')
  .action(actions.runUpdateIncident);

program
  .command('announce')
  .description('notify every resident of a building')
  .addOption(buildingOption)
  .option('--title <text>', 'title', 'Coupure d’eau demain matin')
  .option(
    '--body <text>',
    'text',
    'L’eau sera coupée de 9 h à 12 h pour l’entretien du surpresseur.',
  )
  .option('--target-type <type>', 'screen that a tap opens, such as expense_month')
  .option('--target-id <id>', 'id of the target, such as a YYYY-MM month')
  .action(actions.runAnnounce);

program
  .command('run-job')
  .description('run a scheduled function')
  .addArgument(
    new Argument('[jobName]', 'function').choices(SCHEDULED_JOB_NAMES).default('sendDueReminders'),
  )
  .option('--date <YYYY-MM-DD>', 'scheduled day', today)
  .action(actions.runJob);

program
  .command('list')
  .description('list documents with their ids')
  .addArgument(
    new Argument('[kind]', 'what to list').choices(Object.keys(LISTINGS)).default('units'),
  )
  .addOption(buildingOption)
  .addOption(unitOption)
  .action(actions.runList);

await program.parseAsync().catch((error) => program.error(`error: ${error.message}`));
