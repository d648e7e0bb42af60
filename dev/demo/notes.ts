import type { Pool } from 'pg';
import type { CompanyPlan } from '@/dev/company/plan';
import { insertRows } from '@/dev/company/rowBatch';
import { findWorker } from './larkfield';

type Note = [workerName: string, createdDay: number, body: string];

const NOTES_BY_AUTHOR: Record<string, Note[]> = {
  'Amara Okafor': [
    [
      'Priya Raman',
      -1.2,
      'Wants a deputy before the migration starts. Ask her for two names from her own managers.',
    ],
    [
      'Priya Raman',
      -16.1,
      'Would like to present the platform roadmap to the board herself. Say yes, and offer a rehearsal.',
    ],
    ['Priya Raman', -57.85, 'No meetings before 9:30 on school days.'],
    ['Hana Sato', -4.95, 'I turned down her week off because of the release. Approve the new dates quickly.'],
    [
      'Hana Sato',
      -40.8,
      'Happy as an architect and does not want a team. Her next step is owning the technical strategy, so bring her into planning.',
    ],
    ['Tomás Ferreira', -8.9, 'Mobile is one senior engineer short. Raise it with Ruth.'],
    [
      'Kwame Mensah',
      -23.05,
      'The release checks take four days and he thinks they could take one. He needs two people from Platform for a month. Talk to Priya.',
    ],
    ['Ingrid Berg', -32.93, 'Send her the research budget before planning.'],
  ],
  'Noor Siddiqui': [
    [
      'Theo Marchetti',
      -2.9,
      'Ready to run the next pay review himself. Walk through the ranges together first.',
    ],
    [
      'Δήμητρα Παπαδοπούλου',
      -12.05,
      'Over fifty direct reports is too many. She agrees, and has four team leads in mind.',
    ],
    ['Amara Okafor', -26.8, 'Asked for a senior career path that does not require managing people.'],
  ],
};

/** The generated notes are too few to fill the demo logins' My Notes screens. */
export async function insertLoginNotes(pool: Pool, tenantId: string, plan: CompanyPlan): Promise<void> {
  const rows = Object.entries(NOTES_BY_AUTHOR).flatMap(([authorName, notes]) =>
    notes.map(([workerName, createdDay, body]) => ({
      id: plan.random.getUuid(),
      worker_id: findWorker(plan, workerName).id,
      author_id: findWorker(plan, authorName).id,
      body,
      created_at: plan.calendar.getTimestamp(createdDay),
      updated_at: plan.calendar.getTimestamp(createdDay),
    })),
  );
  await insertRows(pool, tenantId, 'private_notes', rows);
}
