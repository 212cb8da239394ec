import { addDaysToDate, ERASURE_DELAY_DAYS, formatDate, getBusinessDate } from '@dwira/domain';

const MAX_FIELD_LENGTH = 120;
const UNKNOWN_VALUE = '?';
const OPERATOR_PREFACE = `Ce message n’a pas pu être remis au gestionnaire de l’immeuble. Merci de le lui transmettre.
This message could not be delivered to the building’s manager. Please forward it to them.`;

/** Returns `text` as one bounded line, so that a stored name cannot add lines to the mail. */
function convertToSingleLine(text) {
  const characters = [...text.replace(/[\s\p{Cc}]+/gu, ' ').trim()];
  const ellipsis = characters.length > MAX_FIELD_LENGTH ? '…' : '';
  return characters.slice(0, MAX_FIELD_LENGTH).join('') + ellipsis;
}

function composeFrenchText(fields) {
  return `Bonjour,

Un résident a demandé la suppression de ses données dans Dwira. Son accès à l’application est déjà fermé.

Résident : ${fields.residentName}
Immeuble : ${fields.buildingName}
Lot : ${fields.unitLabel}
Identifiant : ${fields.residentId}
Date de la demande : ${formatDate(fields.requestDate, 'fr')}

À partir du ${formatDate(fields.erasureDate, 'fr')}, son compte, ses coordonnées, ses invitations, ses notifications, ainsi que le texte et les photos de ses incidents signalés seront effacés automatiquement. Son nom, les charges et les paiements du lot seront conservés.

Si le résident change d’avis, annulez la demande dans votre console de gestion avant cette date. Pensez aussi aux copies de ses données que vous conservez hors de Dwira.`;
}

function composeEnglishText(fields) {
  return `Hello,

A resident has asked for their data to be deleted from Dwira. Their access to the app has already ended.

Resident: ${fields.residentName}
Building: ${fields.buildingName}
Unit: ${fields.unitLabel}
ID: ${fields.residentId}
Date of request: ${formatDate(fields.requestDate, 'en')}

From ${formatDate(fields.erasureDate, 'en')}, their account, contact details, invitations, notifications, and the text and photos of their incident reports will be erased automatically. Their name and the unit’s charges and payments will be kept.

If the resident changes their mind, cancel the request in your management console before that date. Please also review any copies of their data that you keep outside Dwira.`;
}

/**
 * Returns the manager's mail in French and English: a building record has no language.
 * `unit` and `building` can be null.
 */
export function composeDeletionMail({ resident, unit, building }) {
  const requestDate = getBusinessDate(resident.deletionRequestedAt);
  const fields = {
    residentId: resident.id,
    residentName: convertToSingleLine(resident.fullName),
    buildingName: convertToSingleLine(building?.name ?? UNKNOWN_VALUE),
    unitLabel: convertToSingleLine(unit?.label ?? UNKNOWN_VALUE),
    requestDate,
    erasureDate: addDaysToDate(requestDate, ERASURE_DELAY_DAYS),
  };
  return {
    subject: `Demande de suppression de données – ${fields.buildingName}, ${fields.unitLabel}`,
    text: `${composeFrenchText(fields)}\n\n———\n\n${composeEnglishText(fields)}\n`,
  };
}

/** Returns the manager's `mail` with a preface that asks the operator to forward it. */
export function composeOperatorMail(mail) {
  return { ...mail, text: `${OPERATOR_PREFACE}\n\n———\n\n${mail.text}` };
}
