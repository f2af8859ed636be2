import type { ReactNode } from 'react';
import { loadSamples } from '../samples/loadSamples';
import { BillingControls } from './BillingControls';
import type { PreviewServices } from './createPreviewServices';
import {
  checkUsesRealIframeApi,
  setUsesRealIframeApi,
} from './iframeApiSetting';

export function DevPanel({
  services,
}: {
  services: PreviewServices;
}): ReactNode {
  async function loadSamplesAndReload(): Promise<void> {
    await loadSamples(services.database);
    location.reload();
  }

  return (
    <details className="dev-panel">
      <summary aria-label="Dev panel">DEV</summary>
      <div>
        <button onClick={loadSamplesAndReload}>Load sample songs</button>
        <label>
          <input
            type="checkbox"
            onChange={event =>
              services.connectivity.setIsOnline(!event.target.checked)
            }
          />
          Offline
        </label>
        <label>
          <input
            type="checkbox"
            onChange={event => {
              services.database.failures.writes = event.target.checked;
            }}
          />
          Fail database writes
        </label>
        <label>
          <input
            type="checkbox"
            onChange={event => {
              services.printService.isFailing = event.target.checked;
              services.shareService.isFailing = event.target.checked;
            }}
          />
          Fail printing and sharing
        </label>
        <label>
          <input
            type="checkbox"
            defaultChecked={checkUsesRealIframeApi()}
            onChange={event => setUsesRealIframeApi(event.target.checked)}
          />
          Play videos from YouTube (reloads)
        </label>
        <BillingControls billing={services.billing} />
      </div>
    </details>
  );
}
