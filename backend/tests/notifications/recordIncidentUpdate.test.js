import { afterAll, expect, test } from 'vitest';
import { buildIncident } from '../../../dev/testing/documentBuilders.js';
import { writeDocuments } from '../../../dev/testing/emulatorData.js';
import { recordIncidentUpdate } from '../../functions/recordIncidentUpdate.js';
import { connectIsolatedProject, deleteAllDocuments } from '../isolatedProject.js';
import {
  createResident,
  EXCLUDED_RESIDENTS,
  readInbox,
  writeAndBuildEvent,
} from './notificationData.js';

const firestore = connectIsolatedProject();
afterAll(deleteAllDocuments);

async function createIncident({ residentFields, incidentFields } = {}) {
  const resident = await createResident(residentFields);
  const incident = buildIncident({ residentId: resident.id, title: 'Leak', ...incidentFields });
  await writeDocuments({ incidents: [incident] });
  const reference = firestore.doc(`incidents/${incident.id}`);
  const updateIncident = (fields) => writeAndBuildEvent(reference.path, fields);
  return { resident, reference, updateIncident };
}

async function readTimeline(reference) {
  const statusHistory = (await reference.get()).get('statusHistory') ?? [];
  return statusHistory
    .sort((first, second) => first.changedAt - second.changedAt)
    .map((entry) => entry.status);
}

test('a status change with a note creates one item with both', async () => {
  const { resident, reference, updateIncident } = await createIncident();

  await recordIncidentUpdate.run(await updateIncident({ status: 'resolved', managerNote: 'Done' }));

  expect(await readInbox(resident)).toMatchObject([
    {
      type: 'incident_update',
      title: 'Incident resolved',
      body: '\u2068Leak\u2069\nManager’s note: \u2068Done\u2069',
      targetType: 'incident',
      targetId: reference.id,
      readAt: null,
    },
  ]);
});

test('a note without a status change creates an item and no timeline entry', async () => {
  const { resident, reference, updateIncident } = await createIncident();

  await recordIncidentUpdate.run(await updateIncident({ managerNote: 'Plumber on Monday' }));

  expect(await readInbox(resident)).toMatchObject([{ title: 'New note on your incident' }]);
  expect(await readTimeline(reference)).toEqual([]);
});

test('template syntax in a title or a note stays as typed', async () => {
  const title = '{{note}} <b>';
  const managerNote = '$t(reminder.body) $& {{title}}';
  const { resident, updateIncident } = await createIncident({ incidentFields: { title } });

  await recordIncidentUpdate.run(await updateIncident({ managerNote }));

  expect(await readInbox(resident)).toMatchObject([
    { body: `\u2068${title}\u2069\nManager’s note: \u2068${managerNote}\u2069` },
  ]);
});

test('repeated events in any order record each change of a reopened incident once', async () => {
  const { resident, reference, updateIncident } = await createIncident();
  const startEvent = await updateIncident({ status: 'in_progress' });
  const resolveEvent = await updateIncident({ status: 'resolved' });
  const reopenEvent = await updateIncident({ status: 'in_progress' });

  for (const event of [reopenEvent, startEvent, resolveEvent, startEvent, reopenEvent]) {
    await recordIncidentUpdate.run(event);
  }

  expect(await readTimeline(reference)).toEqual(['in_progress', 'resolved', 'in_progress']);
  expect(await readInbox(resident)).toHaveLength(3);
});

test("blanking an incident's text creates no item", async () => {
  const incidentFields = { managerNote: 'Done' };
  const { resident, updateIncident } = await createIncident({ incidentFields });

  await recordIncidentUpdate.run(
    await updateIncident({ title: '', description: '', managerNote: '' }),
  );

  expect(await readInbox(resident)).toEqual([]);
});

test('an incident deleted before its event creates no item', async () => {
  const { resident, reference, updateIncident } = await createIncident();
  const event = await updateIncident({ status: 'rejected' });
  await reference.delete();

  await recordIncidentUpdate.run(event);

  expect(await readInbox(resident)).toEqual([]);
});

test('the item is kept with notifyIncidents off', async () => {
  const residentFields = { notifyIncidents: false };
  const { resident, updateIncident } = await createIncident({ residentFields });

  await recordIncidentUpdate.run(await updateIncident({ status: 'acknowledged' }));

  expect(await readInbox(resident)).toHaveLength(1);
});

test.each(EXCLUDED_RESIDENTS)(
  'a resident who %s gets no item, and the timeline is still recorded',
  async (description, residentFields) => {
    const { resident, reference, updateIncident } = await createIncident({ residentFields });

    await recordIncidentUpdate.run(await updateIncident({ status: 'acknowledged' }));

    expect(await readInbox(resident)).toEqual([]);
    expect(await readTimeline(reference)).toEqual(['acknowledged']);
  },
);
