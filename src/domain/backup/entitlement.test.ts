import { getSubscription } from './entitlement';

const now = new Date('2027-06-30T12:00:00Z');

it.each([
  ['none', false, null],
  ['active', true, '2028-01-01T00:00:00.123456Z'],
  ['lapsed', false, '2027-05-31T12:00:00Z'],
  ['lapsed', true, '2027-06-29T12:00:00Z'],
  ['ended', false, '2027-05-31T11:59:59Z'],
])(
  'is %s for backupActive %s and expiresAt %s',
  (status, backupActive, expiresAt) => {
    expect(getSubscription({ backupActive, expiresAt }, now).status).toBe(
      status,
    );
  },
);
