import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { createPreviewServices } from './createPreviewServices';
import { Panel } from './panel/Panel';
import { previewDatePicker } from './previewDatePicker';
import { previewOptions } from './previewOptions';
import { SystemChrome } from './SystemChrome';
import { applyTextScale } from './textScale';

const frame = window.frameElement as HTMLIFrameElement;
[frame.width, frame.height] = previewOptions.size.split('x');
if (previewOptions.textScale !== '1') {
  applyTextScale(Number(previewOptions.textScale));
}

const fakeServices = await createPreviewServices();
const services = { ...fakeServices, datePicker: previewDatePicker };
const appRoot = createRoot(document.getElementById('root')!);
let launchCount = 0;

function launchApp(): void {
  fakeServices.databaseFile.disconnectDriver();
  launchCount += 1;
  appRoot.render(
    <>
      <App key={launchCount} services={services} />
      <SystemChrome services={fakeServices} />
    </>,
  );
}

launchApp();

const panelContainer = window.parent.document.createElement('div');
window.parent.document.getElementById('panel')!.replaceChildren(panelContainer);
createRoot(panelContainer).render(
  <Panel services={fakeServices} onRestart={launchApp} />,
);
