import type { ReactElement } from 'react';
import { countRingPages, RING_PAGE_SIZE } from '@/domain/rules/swirl';
import { formatNumber } from '@/utils/formatNumbers';
import { StepSlider } from './StepSlider';

const MIN_PAGE_COUNT_FOR_SLIDER = 6;

interface RingPagerProps {
  page: number;
  total: number;
  onChange: (page: number) => void;
}

export function RingPager({ page, total, onChange }: RingPagerProps): ReactElement {
  const pageCount = countRingPages(total);

  function formatPage(shownPage: number): string {
    const firstPosition = formatNumber((shownPage - 1) * RING_PAGE_SIZE + 1);
    const lastPosition = formatNumber(Math.min(shownPage * RING_PAGE_SIZE, total));
    return `${firstPosition === lastPosition ? firstPosition : `${firstPosition}–${lastPosition}`} of ${formatNumber(total)}`;
  }

  return (
    <StepSlider
      unit="page"
      step={Math.min(page, pageCount)}
      stepCount={pageCount}
      formatStep={formatPage}
      onChange={onChange}
      hasSlider={pageCount >= MIN_PAGE_COUNT_FOR_SLIDER}
    />
  );
}
