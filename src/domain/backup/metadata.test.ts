import { findOverwriteRisk } from './metadata';

const stored = { revision: 'current', songCount: 10 };

it.each([
  ['unknownRevision', null, 10],
  ['unknownRevision', 'earlier', 500],
  ['largerBackup', 'current', 4],
  [null, 'current', 5],
])(
  'finds %s for syncedRevision %s and %d local songs',
  (risk, revision, songCount) => {
    expect(findOverwriteRisk(stored, revision, songCount)).toBe(risk);
  },
);
