import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';
import { App } from '../../src/App';
import { createPreview, type Preview } from './createPreview';
import { ControlPanel } from './panel/ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import { StoreSheet } from '../StoreSheet';

function PreviewPage({ preview }: { preview: Preview }) {
  const launchCount = useStore(preview.store, state => state.launchCount);
  return (
    <>
      <PhoneFrame>
        <App key={launchCount} services={preview} />
        <StoreSheet billing={preview.billing} />
      </PhoneFrame>
      <ControlPanel preview={preview} />
    </>
  );
}

export async function renderPreview(): Promise<void> {
  const scenarioList = new URLSearchParams(location.search).get('scenario');
  window.preview = await createPreview(
    scenarioList ? scenarioList.split(',') : [],
  );
  createRoot(document.getElementById('root')!).render(
    <PreviewPage preview={window.preview} />,
  );
}
