// Installs the runtime that Expo's own entry point would, including `import.meta`.
import 'expo';
import '@expo/metro-runtime';

import { createRoot } from 'react-dom/client';

import { startPreviewApp } from './browser/startPreviewApp';
import { Workbench } from './browser/Workbench';

/** A wider window shows a phone frame, whose iframe loads this page again at the phone's size. */
const MIN_WORKBENCH_WIDTH = 860;

const container = document.getElementById('root');
if (!container) throw new Error('preview.html has no #root element');

const root = createRoot(container);
if (window.innerWidth >= MIN_WORKBENCH_WIDTH) root.render(<Workbench />);
else void startPreviewApp(root);
