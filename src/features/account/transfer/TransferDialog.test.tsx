import { act, screen, waitFor } from '@testing-library/react-native';
import { refuse } from '../../../../test/FakeServer';
import payload from '../../../../test/fixtures/version1/backup.json';
import { expectText, renderAccount } from '../../../../test/renderAccount';
import { pressButton } from '../../../../test/renderApp';
import { exportArchive } from '../../../database/backupRepository';
import {
  runWrite,
  useFailedWrites,
} from '../../../database/hooks/failedWrites';
import { deleteSong } from '../../../database/songRepository';

const seed = {
  songs: [{ title: 'Local song', updatedAt: '2999-01-01T00:00:00.000Z' }],
  playlists: [{ name: 'Local set', songTitles: ['Local song'] }],
};

async function closeDialog(buttonName: string) {
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryByText(buttonName)).toBeNull());
}

async function startRestore() {
  await pressButton('Restore from backup');
  await pressButton('Restore');
}

describe('backup', () => {
  it('uploads the archive and shows the time of the backup', async () => {
    const { services, user } = await renderAccount({ seed });

    await pressButton('Back up now');
    await closeDialog('Done');

    await expectText(/^(Today|Yesterday) at \d\d:\d\d$/);
    await expectText('1 song · 1 playlist · 1 KB · from Test phone');
    expect(user.backup.payload).toEqual(await exportArchive(services.database));
  });

  it('uploads nothing while a change cannot be saved', async () => {
    const { server } = await renderAccount({ seed });
    await act(() =>
      runWrite('settings', () => Promise.reject(new Error('SQLITE_FULL'))),
    );

    await pressButton('Back up now');

    await expectText('A change isn’t saved yet');
    expect(server.requestedRoutes).not.toContain('put /backup');
  });

  it('uploads nothing from a fresh device unless the user confirms', async () => {
    const { server } = await renderAccount({ backup: payload });

    await pressButton('Back up now');
    await expectText('Replace the backup from iPad?');
    await closeDialog('Cancel');

    expect(server.requestedRoutes).not.toContain('put /backup');
  });

  it('replaces the backup of another device after confirmation', async () => {
    const { user } = await renderAccount({ seed, backup: payload });

    await pressButton('Back up now');
    await pressButton('Replace backup');

    await expectText('Backup complete');
    expect(user.backup.metadata.songCount).toBe(1);
  });

  it('replaces a backup that this device restored without asking', async () => {
    await renderAccount({ backup: payload });
    await startRestore();
    await closeDialog('Done');

    await pressButton('Back up now');

    await expectText('Backup complete');
  });

  it('asks before it replaces more than twice as many songs', async () => {
    const { services } = await renderAccount({ backup: payload });
    await startRestore();
    await closeDialog('Done');
    await deleteSong(services.database, payload.songs[0].id);
    await deleteSong(services.database, payload.songs[1].id);

    await pressButton('Back up now');

    await expectText('Replace a much larger backup?');
  });

  it('uploads nothing when the subscription has expired meanwhile', async () => {
    const { server, user } = await renderAccount();
    user.expiresAt = '2020-01-01T00:00:00Z';

    await pressButton('Back up now');

    await expectText('Subscription expired');
    expect(server.requestedRoutes).not.toContain('put /backup');
  });

  it('succeeds on Retry after a server error', async () => {
    const { server } = await renderAccount({ seed });
    server.overrides.set('put /backup', () => refuse(500, 'internal'));
    await pressButton('Back up now');
    await expectText('The server has a problem');
    server.overrides.clear();

    await pressButton('Retry');

    await expectText('Backup complete');
  });

  it('keeps the display on only while it runs', async () => {
    const { server, services } = await renderAccount({ seed });
    server.overrides.set(
      'put /backup',
      ({ signal }) =>
        new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );

    await pressButton('Back up now');
    await screen.findByRole('progressbar', { name: 'Uploading' });
    expect(services.wakeLock.isHeld).toBe(true);
    await closeDialog('Cancel');

    expect(services.wakeLock.isHeld).toBe(false);
  });
});

describe('restore', () => {
  const FAILURES = {
    'a truncated download': [
      ({ server, user }) =>
        server.overrides.set('get /backup', () => ({
          status: 200,
          data: JSON.stringify(user.backup).slice(0, 900),
        })),
      'The server’s answer couldn’t be read',
    ],
    'a lost connection': [
      ({ server }) =>
        server.overrides.set('get /backup', () =>
          Promise.reject(new Error('reset')),
        ),
      'The server couldn’t be reached',
    ],
    'going offline': [
      ({ services }) => (services.connectivity.isOnline = false),
      'Restore needs a connection',
    ],
    'a corrupt payload': [
      ({ user }) => user.backup.payload.songs.pop(),
      'The backup is damaged',
    ],
    'a newer schema version': [
      ({ user }) => (user.backup.metadata.schemaVersion = 2),
      'Update the app to restore',
    ],
    'a backup other than the confirmed one': [
      ({ server, user }) =>
        server.storeBackup(user, JSON.stringify(payload), 'Pixel'),
      'The backup has just changed',
    ],
    'a failed write': [
      ({ services }) => (services.database.failures.writes = true),
      'Restore failed',
    ],
  };

  it.each(Object.entries(FAILURES))(
    'changes nothing after %s',
    async (_, [arrange, title]) => {
      const context = await renderAccount({ seed, backup: payload });
      const original = await exportArchive(context.services.database);
      await pressButton('Restore from backup');
      await expectText('Restore from backup?');
      arrange(context);

      await pressButton('Restore');

      await expectText(title);
      expect(await exportArchive(context.services.database)).toEqual(original);
    },
  );

  it('names the backup and the local changes in its warning', async () => {
    await renderAccount({ seed, backup: payload });

    await pressButton('Restore from backup');

    await expectText(/at \d\d:\d\d, made on iPad, has 3 songs and 3 playlists/);
    await expectText(/1 song added or edited since/);
  });

  it('says that there is no backup yet', async () => {
    await renderAccount();

    await pressButton('Restore from backup');

    await expectText(/on the device that has your songs/);
  });

  it('discards the writes that awaited Retry', async () => {
    await renderAccount({ seed, backup: payload });
    await act(() =>
      runWrite('settings', () => Promise.reject(new Error('full'))),
    );

    await startRestore();

    await expectText('Restore complete');
    expect(useFailedWrites.getState()).toEqual({});
  });
});
