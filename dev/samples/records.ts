import { auditRoutes } from '@/domain/api/audit';
import { compensationRoutes } from '@/domain/api/compensation';
import { feedbackRoutes } from '@/domain/api/feedback';
import { noteRoutes } from '@/domain/api/notes';
import { ratingRoutes } from '@/domain/api/ratings';
import {
  createSender,
  defineBodySample,
  defineEmptySamples,
  defineIdSamples,
  getSubject,
  type Sample,
} from './sample';

export const SAMPLE_PAY = {
  effectiveDate: '2001-01-01',
  baseSalary: 51_234.56,
  currency: 'EUR',
  rangeMin: 40_000,
  rangeMid: 45_000,
  rangeMax: 50_000,
};

const payCreation = defineBodySample(
  compensationRoutes.createCompensationRecord,
  'admin',
  getSubject,
  SAMPLE_PAY,
);
const createPay = createSender(payCreation);

const ratingCreation = defineBodySample(ratingRoutes.createRating, 'admin', getSubject, {
  period: '2001',
  performance: 3,
  potential: 2,
});
const createRating = createSender(ratingCreation);

const feedbackCreation = defineBodySample(feedbackRoutes.createFeedback, 'manager', getSubject, {
  body: 'The quarterly report was clear and on time.',
  visibility: 'workerAndManager',
});
const createFeedback = createSender(feedbackCreation);

const noteCreation = defineBodySample(noteRoutes.createNote, 'manager', getSubject, {
  body: 'Wants to lead a project.',
});
const createNote = createSender(noteCreation);

export const recordSamples: Sample[] = [
  ...defineEmptySamples('admin', [
    compensationRoutes.listCompensationRecords,
    ratingRoutes.listRatings,
    auditRoutes.listAuditEntries,
  ]),
  ...defineEmptySamples('manager', [feedbackRoutes.listAuthoredFeedback, noteRoutes.listNotes]),
  ...defineIdSamples('manager', getSubject, [
    compensationRoutes.listWorkerCompensation,
    ratingRoutes.listWorkerRatings,
    feedbackRoutes.listWorkerFeedback,
    noteRoutes.listWorkerNotes,
  ]),

  payCreation,
  defineBodySample(compensationRoutes.updateCompensationRecord, 'admin', createPay, { baseSalary: 48_000 }),
  ...defineIdSamples('admin', createPay, [
    compensationRoutes.getCompensationRecord,
    compensationRoutes.deleteCompensationRecord,
  ]),

  ratingCreation,
  defineBodySample(ratingRoutes.updateRating, 'admin', createRating, { potential: 3 }),
  ...defineIdSamples('admin', createRating, [ratingRoutes.getRating, ratingRoutes.deleteRating]),

  feedbackCreation,
  defineBodySample(feedbackRoutes.updateFeedback, 'manager', createFeedback, { visibility: 'managerOnly' }),
  ...defineIdSamples('manager', createFeedback, [feedbackRoutes.deleteFeedback]),

  noteCreation,
  defineBodySample(noteRoutes.updateNote, 'manager', createNote, { body: 'Leads a project.' }),
  ...defineIdSamples('manager', createNote, [noteRoutes.deleteNote]),
];
