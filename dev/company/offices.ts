/** `baseMidpoint` is the annual range midpoint at job level 1. */
export const OFFICES = {
  Lisbon: { currency: 'EUR', baseMidpoint: 30_000 },
  Berlin: { currency: 'EUR', baseMidpoint: 40_000 },
  Athens: { currency: 'EUR', baseMidpoint: 26_000 },
  London: { currency: 'GBP', baseMidpoint: 38_000 },
  Austin: { currency: 'USD', baseMidpoint: 62_000 },
} as const;
export type OfficeName = keyof typeof OFFICES;
export const OFFICE_NAMES = Object.keys(OFFICES) as OfficeName[];

export const PUBLIC_HOLIDAYS: { monthAndDay: string; name: string; location: OfficeName | null }[] = [
  { monthAndDay: '01-01', name: "New Year's Day", location: null },
  { monthAndDay: '01-06', name: 'Epiphany', location: 'Athens' },
  { monthAndDay: '03-08', name: "International Women's Day", location: 'Berlin' },
  { monthAndDay: '03-25', name: 'Independence Day', location: 'Athens' },
  { monthAndDay: '04-25', name: 'Freedom Day', location: 'Lisbon' },
  { monthAndDay: '05-01', name: 'Labour Day', location: 'Lisbon' },
  { monthAndDay: '05-01', name: 'Labour Day', location: 'Berlin' },
  { monthAndDay: '06-10', name: 'Portugal Day', location: 'Lisbon' },
  { monthAndDay: '06-19', name: 'Juneteenth', location: 'Austin' },
  { monthAndDay: '07-04', name: 'Independence Day', location: 'Austin' },
  { monthAndDay: '08-15', name: 'Assumption Day', location: 'Lisbon' },
  { monthAndDay: '10-03', name: 'German Unity Day', location: 'Berlin' },
  { monthAndDay: '10-05', name: 'Republic Day', location: 'Lisbon' },
  { monthAndDay: '12-25', name: 'Christmas Day', location: null },
  { monthAndDay: '12-26', name: 'Boxing Day', location: 'London' },
];
