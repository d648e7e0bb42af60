import { createContext } from 'react';
import type { SignedInWorker } from '@/domain/api/sessions';

export const SignedInWorkerContext = createContext<SignedInWorker | null>(null);
