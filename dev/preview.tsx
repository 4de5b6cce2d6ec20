// Installs the runtime that Expo's own entry point would, including `import.meta`.
import 'expo';
import '@expo/metro-runtime';

import { createRoot } from 'react-dom/client';

import { DesktopPreview } from './browser/DesktopPreview';
import { startPreviewApp } from './browser/startPreviewApp';

/** A wider window shows a phone frame, whose iframe loads this page again at the phone's size. */
const MIN_DESKTOP_WIDTH = 860;

const container = document.getElementById('root');
if (!container) throw new Error('preview.html has no #root element');

const root = createRoot(container);
if (window.innerWidth >= MIN_DESKTOP_WIDTH) root.render(<DesktopPreview />);
else void startPreviewApp(root);
