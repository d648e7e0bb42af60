import { createContext } from 'react';
import type * as deferredLibraries from '@/lib/deferredLibraries';

export type DeferredLibraries = typeof deferredLibraries;

export const DeferredLibrariesContext = createContext<DeferredLibraries | null>(null);
