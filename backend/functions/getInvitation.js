import { invitationTokenSchema } from '@dwira/domain';
import { defineCallable, parseArguments } from '../services/callables.js';
import { loadInvitedAccount } from '../services/invitations/invitationLookup.js';
import { loadUnitAndBuilding } from '../services/residentAccess.js';

export const getInvitation = defineCallable(async (request) => {
  const { token } = parseArguments({ token: invitationTokenSchema }, request.data);
  const { resident, user } = await loadInvitedAccount(token);
  const { unit, building } = await loadUnitAndBuilding(resident.unitId);
  return { buildingName: building.name, unitLabel: unit.label, email: user.email };
});
