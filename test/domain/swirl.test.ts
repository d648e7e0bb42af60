import { expect, test } from 'vitest';
import { listPastMonthEnds } from '@/domain/rules/swirl';

test.each(['2028-03-01', '2028-03-31'])('on %s the past month ends are the 24 up to 29 February', (today) => {
  const dates = listPastMonthEnds(today);
  expect([new Set(dates).size, dates[0], dates.at(-1)]).toEqual([24, '2026-03-31', '2028-02-29']);
});
