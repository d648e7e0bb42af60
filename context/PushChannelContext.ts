import { createContext } from 'react';
import type { PushChannel } from '@/lib/pushChannel';

export const PushChannelContext = createContext<PushChannel | undefined>(undefined);
