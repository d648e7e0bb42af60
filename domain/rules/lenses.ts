/** The lenses that carry data. The People lens is the plain swirl. */
export const DATA_LENSES = ['pay', 'talent', 'away'] as const;
export type DataLens = (typeof DATA_LENSES)[number];

export const LOW_COMPA_RATIO = 0.9;
export const HIGH_COMPA_RATIO = 1.1;

/** Every counted worker is in exactly one band of a lens. The bands are in legend order. */
export const LENS_BANDS = {
  pay: ['lowRatio', 'middleRatio', 'highRatio', 'noRecord'],
  talent: ['lowPerformance', 'middlePerformance', 'highPerformance', 'unrated'],
  away: ['away', 'pending', 'present'],
} as const;
export type LensBand = (typeof LENS_BANDS)[DataLens][number];

export const LENS_BAND_LABELS: Record<LensBand, string> = {
  lowRatio: 'Below 0.90',
  middleRatio: '0.90 to 1.10',
  highRatio: 'Above 1.10',
  noRecord: 'No pay record',
  lowPerformance: 'Low performance',
  middlePerformance: 'Medium performance',
  highPerformance: 'High performance',
  unrated: 'Not rated',
  away: 'Away',
  pending: 'Request pending',
  present: 'In all week',
};

export const LENS_TEXTS: Record<DataLens, { label: string; legendTitle: string; explanation: string }> = {
  pay: {
    label: 'Pay',
    legendTitle: 'Compa-ratio in this team',
    explanation: "Each halo shows today's compa-ratios of that worker and everyone below them.",
  },
  talent: {
    label: 'Talent',
    legendTitle: 'Performance in this team',
    explanation: 'Each halo shows the latest performance ratings of that worker and everyone below them.',
  },
  away: {
    label: 'Away',
    legendTitle: 'Away this week',
    explanation:
      'Each halo shows who has time off from Monday to Friday of this week, among that worker and everyone below them.',
  },
};
