export function buildPay(baseSalary = 50_000, fields = {}) {
  return {
    effectiveDate: '2024-01-01',
    baseSalary,
    currency: 'USD',
    rangeMin: 40_000,
    rangeMid: 50_000,
    rangeMax: 70_000,
    ...fields,
  };
}

export function buildRating(period = '2026', fields = {}) {
  return { period, performance: 2, potential: 3, ...fields };
}
