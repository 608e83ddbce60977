// These come first: expo/fetch captures the global fetch when it is imported.
import './simulated-announcements';
import './simulated-clipping';
import './simulated-network';
import './simulated-text-scale';

import { registerRootComponent } from 'expo';
import { runBackgroundSync } from '@/services/background-sync';
import { Workbench } from './panel/Workbench';
import { createPreviewAdapters } from './preview-adapters';
import { PreviewPhone } from './PreviewPhone';

const WORKBENCH_MIN_WIDTH = 760;

async function startPhone(): Promise<void> {
  const { adapters, controls } = await createPreviewAdapters();
  adapters.backgroundTask.defineTask(() => runBackgroundSync(adapters));
  window.previewControls = controls;
  window.frameElement?.dispatchEvent(new Event('phonestart'));
  registerRootComponent(() => <PreviewPhone adapters={adapters} />);
}

// A wide window shows the panel beside a phone-sized iframe, which loads this same page.
if (window.innerWidth >= WORKBENCH_MIN_WIDTH) registerRootComponent(Workbench);
else void startPhone();
