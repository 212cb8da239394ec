import { getInstant } from './calendar.js';
import { ANDALOUS_BUILDING, YASMINE_BUILDING } from './properties.js';

// A `timeline` entry is [status, days before today, time]. `sceneNames` are keys of PHOTO_SCENES.

const SALMA_INCIDENTS = [
  {
    id: 'salma-garage-light',
    category: 'electricity',
    title: 'Éclairage du garage en panne',
    description: 'Deux néons ne s’allument plus au niveau −1, près des places 10 à 14.',
    timeline: [['submitted', 1, '19:42']],
  },
  {
    id: 'salma-entrance-door',
    category: 'security',
    title: 'La porte du hall ne se verrouille plus',
    description: 'Elle reste entrouverte si on ne la pousse pas à la main.',
    timeline: [
      ['submitted', 4, '21:05'],
      ['acknowledged', 3, '08:50'],
    ],
  },
  {
    id: 'salma-elevator',
    category: 'elevator',
    title: 'L’ascenseur s’arrête entre deux étages',
    description: 'Bloc B. Il s’est arrêté deux fois ce matin près du 3e étage.',
    sceneNames: ['elevatorDoors', 'elevatorPanel'],
    managerNote:
      'Le technicien a commandé la pièce. En attendant, merci d’utiliser l’ascenseur du bloc A.',
    timeline: [
      ['submitted', 5, '08:12'],
      ['acknowledged', 5, '09:40'],
      ['in_progress', 2, '14:05'],
    ],
  },
  {
    id: 'salma-leak',
    category: 'plumbing',
    title: 'Fuite d’eau dans le couloir du 3e étage',
    description: 'De l’eau goutte du raccord de la colonne montante, à côté du local technique.',
    sceneNames: ['leakingPipe'],
    managerNote: 'Le premier joint n’a pas tenu : le plombier a remplacé tout le raccord.',
    timeline: [
      ['submitted', 48, '07:30'],
      ['in_progress', 47, '10:15'],
      ['resolved', 46, '16:20'],
      ['in_progress', 41, '09:05'],
      ['resolved', 39, '12:45'],
    ],
  },
  {
    id: 'salma-shutter',
    category: 'other',
    title: 'Volet roulant du salon bloqué',
    description: 'Le volet ne remonte plus depuis le coup de vent.',
    managerNote:
      'Les volets sont une partie privative : la réparation revient au propriétaire. Je peux vous recommander un artisan.',
    timeline: [
      ['submitted', 90, '18:20'],
      ['rejected', 89, '11:00'],
    ],
  },
];

const YOUSSEF_INCIDENTS = [
  {
    id: 'youssef-leak',
    category: 'plumbing',
    title: 'Pipe dripping in the bin room',
    description: 'Block A, ground floor. The floor is wet and slippery.',
    sceneNames: ['leakingPipe'],
    managerNote: 'The plumber replaced the joint this morning. Thank you for letting us know.',
    timeline: [
      ['submitted', 12, '17:25'],
      ['acknowledged', 11, '08:35'],
      ['resolved', 9, '11:10'],
    ],
  },
];

const KHADIJA_INCIDENTS = [
  {
    id: 'khadija-elevator',
    category: 'elevator',
    title: 'المصعد يتوقف بين الطوابق',
    description: 'توقف المصعد مرتين هذا الصباح قرب الطابق الثالث.',
    sceneNames: ['elevatorDoors', 'elevatorPanel'],
    managerNote: 'طلب التقني قطعة الغيار. المرجو استعمال الدرج في انتظار الإصلاح.',
    timeline: [
      ['submitted', 5, '08:12'],
      ['acknowledged', 5, '09:40'],
      ['in_progress', 2, '14:05'],
    ],
  },
  {
    id: 'khadija-stairs',
    category: 'cleaning',
    title: 'بقايا أشغال في الدرج',
    description: 'أكياس إسمنت فارغة متروكة بين الطابق الرابع والسطح.',
    managerNote: 'تم تنظيف الدرج وتنبيه المقاول.',
    timeline: [
      ['submitted', 30, '13:10'],
      ['resolved', 28, '10:00'],
    ],
  },
];

function buildIncident({ timeline, sceneNames = [], managerNote = null, ...fields }, today) {
  const changes = timeline.map(([status, daysAgo, time]) => ({
    status,
    changedAt: getInstant(today, -daysAgo, time),
  }));
  return {
    ...fields,
    sceneNames,
    managerNote,
    // The server stores no entry for the submission, which is `createdAt`.
    statusHistory: changes.slice(1),
    status: changes.at(-1).status,
    createdAt: changes[0].changedAt,
    updatedAt: changes.at(-1).changedAt,
  };
}

/** Returns the seed incidents, with `sceneNames` in place of `photoUrls`. */
export function buildIncidents(today) {
  return [
    { residentId: 'salma', buildingId: YASMINE_BUILDING.id, entries: SALMA_INCIDENTS },
    { residentId: 'youssef', buildingId: YASMINE_BUILDING.id, entries: YOUSSEF_INCIDENTS },
    { residentId: 'khadija', buildingId: ANDALOUS_BUILDING.id, entries: KHADIJA_INCIDENTS },
  ].flatMap(({ entries, ...owner }) =>
    entries.map((entry) => buildIncident({ ...entry, ...owner }, today)),
  );
}
