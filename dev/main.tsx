import { createRoot } from 'react-dom/client';
import { App } from '../App';
import './preview.css';
import { readPreviewOptions } from './previewOptions';
import { createPreviewServices } from './previewServices';
import { Gradient } from './stand-ins/Gradient';
import { CrashingPager, Pager } from './stand-ins/Pager';

const options = readPreviewOptions(window.location.search);
const services = createPreviewServices(options);
const views = { Pager: options.pager === 'crash' ? CrashingPager : Pager, Gradient };

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={services} views={views} />,
);
