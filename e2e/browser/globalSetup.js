export { startPreviewServer as setup } from '../support/previewServer.js';
