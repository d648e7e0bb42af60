import type { SwirlQuery, SwirlView } from '@/domain/api/swirl';

export type RingQuery = Omit<SwirlQuery, 'date'>;
export type Ring = Omit<SwirlView, 'center' | 'managers'>;
