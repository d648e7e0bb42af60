import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from '@/App';
import { localPushChannel } from './localPushChannel';

function DevApp(): ReactElement {
  return <App pushChannel={localPushChannel} />;
}

registerRootComponent(DevApp);
