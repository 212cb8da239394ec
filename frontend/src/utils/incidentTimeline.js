import { compareDates } from '@dwira/domain';

const OPEN_STATUSES = ['submitted', 'acknowledged', 'in_progress'];
const CLOSED_STATUSES = ['resolved', 'rejected'];

export function isIncidentClosed({ status }) {
  return CLOSED_STATUSES.includes(status);
}

function getStatusChanges({ status, statusHistory, createdAt, updatedAt }) {
  const changes = [
    { status: 'submitted', changedAt: createdAt },
    ...[...statusHistory].sort((first, second) => compareDates(first.changedAt, second.changedAt)),
  ];
  const lastChange = changes.at(-1);
  if (lastChange.status === status) return changes;
  // The trigger has not recorded the current status yet.
  const isUpdateTimeKnown = updatedAt !== null && updatedAt > lastChange.changedAt;
  return [...changes, { status, changedAt: isUpdateTimeKnown ? updatedAt : null }];
}

function getUpcomingStatuses(status) {
  const index = OPEN_STATUSES.indexOf(status);
  return index === -1 ? [] : [...OPEN_STATUSES.slice(index + 1), 'resolved'];
}

/**
 * Returns the steps of `incident`, oldest first, as `{ status, changedAt, isReopened, phase }`.
 * `phase` is "past", "current" or "upcoming". `changedAt` is null when the time is unknown.
 */
export function buildIncidentTimeline(incident) {
  const changes = getStatusChanges(incident);
  return [
    ...changes.map((change, index) => ({
      ...change,
      isReopened:
        OPEN_STATUSES.includes(change.status) && index > 0 && isIncidentClosed(changes[index - 1]),
      phase: index === changes.length - 1 ? 'current' : 'past',
    })),
    ...getUpcomingStatuses(incident.status).map((status) => ({
      status,
      changedAt: null,
      isReopened: false,
      phase: 'upcoming',
    })),
  ];
}
