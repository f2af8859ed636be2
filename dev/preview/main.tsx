import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { registerApp } from '../../src/registerApp';
import { fonts } from '../../src/theme/tokens';
import { checkIsArchiveEmpty, loadSamples } from '../samples/loadSamples';
import { seedArchive, type ArchiveSeed } from '../seedArchive';
import { blockGhostClicks } from './blockGhostClicks';
import {
  createPreviewServices,
  saveDatabaseFile,
  type PreviewServices,
} from './createPreviewServices';
import { DevPanel } from './DevPanel';
import { SystemSheetPreview } from './SystemSheetPreview';

declare global {
  interface Window {
    /** Set by a browser test before the page loads; applied to an empty archive. */
    archiveSeed?: ArchiveSeed;
    /** Set by a browser test that needs a failure from the first query on. */
    databaseFailures?: PreviewServices['database']['failures'];
    /** Gives browser tests access to the stand-ins. */
    preview: { services: PreviewServices; flushDatabase(): Promise<void> };
  }
}

async function startPreview(): Promise<void> {
  const [services] = await Promise.all([
    createPreviewServices(),
    // A phone has its fonts before the first layout.
    ...Object.values(fonts).map(font => document.fonts.load(`16px ${font}`)),
  ]);
  const { database } = services;
  if (await checkIsArchiveEmpty(database)) {
    if (window.archiveSeed) {
      await seedArchive(database, window.archiveSeed);
    } else if (new URLSearchParams(location.search).has('sample')) {
      await loadSamples(database);
    }
  }
  Object.assign(database.failures, window.databaseFailures);
  window.preview = {
    services,
    flushDatabase: () => saveDatabaseFile(database),
  };

  blockGhostClicks();
  performance.mark('app-start');
  AppRegistry.runApplication(registerApp(services), {
    rootTag: document.getElementById('app'),
  });
  createRoot(document.getElementById('dev-panel')!).render(
    <>
      <DevPanel services={services} />
      <SystemSheetPreview services={services} />
    </>,
  );
}

startPreview();
