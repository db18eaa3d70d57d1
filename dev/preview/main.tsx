import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { loadSampleData } from '../sample/loadSampleData';

import { addFaultInjection } from './faults';
import { createPreviewServices } from './previewServices';

const startPreview = async () => {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('index.html has no element with id "root"');
  }
  const parameters = new URLSearchParams(location.search);
  const services = await createPreviewServices(parameters);
  if (parameters.has('sample')) {
    await loadSampleData(services, parameters.get('sample') === 'extremes');
  }
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));

  createRoot(rootElement).render(
    <App services={addFaultInjection(services)} />,
  );
};

await startPreview();
