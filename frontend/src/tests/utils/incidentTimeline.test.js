import { buildIncidentTimeline } from '../../utils/incidentTimeline';

const getInstant = (day) => `2027-01-0${day}T10:00:00.000Z`;

/** `history` holds [status, day of the month] pairs. */
function buildTimeline(status, history = [], updatedAt = getInstant(1)) {
  return buildIncidentTimeline({
    status,
    createdAt: getInstant(1),
    updatedAt,
    statusHistory: history.map(([status, day]) => ({ status, changedAt: getInstant(day) })),
  });
}

const describeSteps = (steps) => steps.map(({ status, phase }) => `${status}:${phase}`);

test('a new incident is dated by createdAt and has three upcoming steps', () => {
  const steps = buildTimeline('submitted');

  expect(steps[0].changedAt).toBe(getInstant(1));
  expect(describeSteps(steps)).toEqual([
    'submitted:current',
    'acknowledged:upcoming',
    'in_progress:upcoming',
    'resolved:upcoming',
  ]);
});

test('the history is sorted by changedAt', () => {
  const steps = buildTimeline('resolved', [
    ['resolved', 5],
    ['acknowledged', 2],
  ]);

  expect(describeSteps(steps)).toEqual(['submitted:past', 'acknowledged:past', 'resolved:current']);
});

test('a status that the trigger has not recorded is dated by updatedAt', () => {
  const steps = buildTimeline('in_progress', [], getInstant(3));

  expect(steps[1]).toMatchObject({
    status: 'in_progress',
    phase: 'current',
    changedAt: getInstant(3),
  });
});

test('an unrecorded status has no date when updatedAt did not advance', () => {
  expect(buildTimeline('in_progress')[1].changedAt).toBeNull();
});

test.each(['rejected', 'resolved', 'unknown'])('status %s has no upcoming step', (status) => {
  const steps = buildTimeline(status, [[status, 2]]);

  expect(describeSteps(steps)).toEqual(['submitted:past', `${status}:current`]);
});

test.each(['rejected', 'resolved'])('an open status after %s is marked reopened', (status) => {
  const steps = buildTimeline('in_progress', [
    [status, 2],
    ['in_progress', 3],
  ]);

  expect(steps.map((step) => step.isReopened)).toEqual([false, false, true, false]);
});
