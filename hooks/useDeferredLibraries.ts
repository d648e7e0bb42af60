import { useContext } from 'react';
import { DeferredLibrariesContext, type DeferredLibraries } from '@/context/DeferredLibrariesContext';

export function useDeferredLibraries(): DeferredLibraries {
  const libraries = useContext(DeferredLibrariesContext);
  if (!libraries)
    throw new Error('useDeferredLibraries must be called inside a screen from createLazyScreen');
  return libraries;
}
