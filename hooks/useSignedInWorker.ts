import { useContext } from 'react';
import { SignedInWorkerContext } from '@/context/SignedInWorkerContext';
import type { SignedInWorker } from '@/domain/api/sessions';

export function useSignedInWorker(): SignedInWorker {
  const worker = useContext(SignedInWorkerContext);
  if (!worker) throw new Error('useSignedInWorker was called outside a signed-in screen');
  return worker;
}
