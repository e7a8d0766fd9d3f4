import { createElement } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { createCamera } from '../../../src/services/device/browser/camera';
import { createFileStore } from '../../../src/services/device/browser/fileStore';
import { createLooseFiles } from '../../../src/services/device/browser/looseFiles';
import { network } from '../../../src/services/device/browser/network';
import { locate } from '../../../src/services/device/browser/places';
import { sqlDriver } from '../../../src/services/device/browser/sql/sqlDriver';
import { PageEvents } from '../../../src/services/device/browser/views/PageEvents';
import { SignaturePad } from '../../../src/services/device/browser/views/SignaturePad';
import { SQL_CONTRACT } from '../../support/sqlContract';

/** A page that lays the Device's parts open to a test, without the app. */

const looseFiles = createLooseFiles();
const root = createRoot(document.getElementById('root'));

globalThis.probe = {
  SQL_CONTRACT,
  sql: sqlDriver,
  looseFiles,
  files: createFileStore(looseFiles),
  camera: createCamera(looseFiles),
  network,
  locate,
  show: (view, props) =>
    flushSync(() =>
      root.render(createElement({ PageEvents, SignaturePad }[view], props)),
    ),
};
