import { createTestServices } from '../../../../test/createTestServices';
import { FakeServer } from '../../../../test/FakeServer';
import payload from '../../../../test/fixtures/version1/backup.json';
import { exportArchive } from '../../../database/backupRepository';
import { restoreArchive } from './restoreArchive';

it.each(['Downloading', 'Preparing your songs', 'Saving to this device'])(
  'changes nothing when cancelled as "%s" is reported',
  async cancelLabel => {
    const server = new FakeServer();
    const user = server.addUser('ada@example.com', 'password');
    server.storeBackup(user, JSON.stringify(payload), 'iPad');
    const { services } = await createTestServices(
      { songs: [{ title: 'Local song' }] },
      server,
    );
    await services.tokenStore.setToken(server.createSession(user).token);
    const original = await exportArchive(services.database);
    const controller = new AbortController();

    const restore = restoreArchive(services, {
      signal: controller.signal,
      reportProgress: ({ label }) =>
        label === cancelLabel && controller.abort(),
      requestConfirmation: async () => {},
    });

    await expect(restore).rejects.toMatchObject({ code: 'cancelled' });
    expect(await exportArchive(services.database)).toEqual(original);
  },
);
