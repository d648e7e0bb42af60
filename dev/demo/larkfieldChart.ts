import type { OfficeName } from '@/dev/company/offices';

/** A unit's head with the workers below them, or one named worker when `unit` is absent. */
export interface ChartEntry {
  name: [firstName: string, lastName: string];
  /** The local part of the email address. Required for a name that is not in Latin script. */
  mailbox?: string;
  jobTitle: string;
  jobLevel: number;
  location?: OfficeName;
  isAdmin?: boolean;
  unit?: [name: string, profession: string];
  /** One generated team manager per element, with that many contributors. */
  teamSizes?: number[];
  /** Generated contributors who report directly to this worker. */
  contributorCount?: number;
  reports?: ChartEntry[];
}

const ENGINEERING: ChartEntry = {
  name: ['Amara', 'Okafor'],
  mailbox: 'amara',
  jobTitle: 'VP of Engineering',
  jobLevel: 9,
  location: 'Lisbon',
  unit: ['Engineering', 'Software Engineer'],
  reports: [
    {
      name: ['Priya', 'Raman'],
      jobTitle: 'Director of Platform',
      jobLevel: 8,
      location: 'London',
      unit: ['Platform', 'Platform Engineer'],
      teamSizes: [7, 6, 6, 5, 7, 5],
    },
    {
      name: ['Tomás', 'Ferreira'],
      jobTitle: 'Head of Mobile',
      jobLevel: 7,
      location: 'Lisbon',
      unit: ['Mobile', 'Mobile Engineer'],
      teamSizes: [4, 5, 3, 4],
    },
    { name: ['Hana', 'Sato'], mailbox: 'hana', jobTitle: 'Architect', jobLevel: 7, location: 'Lisbon' },
    {
      name: ['Jonas', 'Weber'],
      jobTitle: 'Director of Data',
      jobLevel: 8,
      location: 'Berlin',
      unit: ['Data', 'Data Engineer'],
      teamSizes: [8, 7, 6, 9, 7, 5, 7],
    },
    {
      name: ['Leila', 'Haddad'],
      jobTitle: 'Head of Security',
      jobLevel: 7,
      unit: ['Security', 'Security Engineer'],
      teamSizes: [5, 4],
      reports: [
        {
          name: ['Олена', 'Коваленко'],
          mailbox: 'olena.kovalenko',
          jobTitle: 'Security Architect',
          jobLevel: 6,
        },
      ],
    },
    {
      name: ['Marcus', 'Bell'],
      jobTitle: 'Head of Web',
      jobLevel: 7,
      location: 'Austin',
      unit: ['Web', 'Web Engineer'],
      teamSizes: [5, 6, 4, 5, 5],
    },
    { name: ['Sofia', 'Rossi'], jobTitle: 'Chief of Staff', jobLevel: 6, location: 'Lisbon' },
    {
      name: ['Kwame', 'Mensah'],
      jobTitle: 'Head of Quality',
      jobLevel: 7,
      unit: ['Quality', 'Test Engineer'],
      teamSizes: [4, 4, 5, 3],
    },
    {
      name: ['Ingrid', 'Berg'],
      jobTitle: 'Head of Design',
      jobLevel: 7,
      location: 'Berlin',
      unit: ['Design', 'Product Designer'],
      teamSizes: [4],
      reports: [
        { name: ['美咲', '高橋'], mailbox: 'misaki.takahashi', jobTitle: 'User Researcher', jobLevel: 4 },
      ],
    },
  ],
};

const SALES: ChartEntry = {
  name: ['Gabriel', 'Moreau'],
  jobTitle: 'VP of Sales',
  jobLevel: 9,
  location: 'London',
  unit: ['Sales', 'Sales Analyst'],
  contributorCount: 2,
  reports: [
    {
      name: ['Charlotte', 'van der Meer'],
      jobTitle: 'Sales Director, Europe',
      jobLevel: 7,
      location: 'Berlin',
      unit: ['Europe Sales', 'Account Executive'],
      teamSizes: [8, 7, 9],
    },
    {
      name: ['Wesley', 'Brooks'],
      jobTitle: 'Sales Director, Americas',
      jobLevel: 7,
      location: 'Austin',
      unit: ['Americas Sales', 'Account Executive'],
      teamSizes: [8, 9],
    },
  ],
};

const CUSTOMER_OPERATIONS: ChartEntry = {
  name: ['Mariana', 'Duarte'],
  jobTitle: 'VP of Customers',
  jobLevel: 9,
  location: 'Lisbon',
  unit: ['Customers', 'Operations Analyst'],
  reports: [
    {
      name: ['Δήμητρα', 'Παπαδοπούλου'],
      mailbox: 'dimitra.papadopoulou',
      jobTitle: 'Head of Support',
      jobLevel: 7,
      location: 'Athens',
      unit: ['Support', 'Support Specialist'],
      contributorCount: 53,
    },
    {
      name: ['Émile', 'Lefèvre'],
      jobTitle: 'Head of Onboarding',
      jobLevel: 7,
      unit: ['Onboarding', 'Onboarding Consultant'],
      teamSizes: [7, 6],
    },
    { name: ['يوسف', 'الخطيب'], mailbox: 'yousef.alkhatib', jobTitle: 'Localization Lead', jobLevel: 5 },
  ],
};

const PEOPLE: ChartEntry = {
  name: ['Noor', 'Siddiqui'],
  mailbox: 'noor',
  jobTitle: 'Head of People',
  jobLevel: 8,
  location: 'Lisbon',
  isAdmin: true,
  unit: ['People', 'People Partner'],
  contributorCount: 8,
  reports: [{ name: ['Theo', 'Marchetti'], jobTitle: 'People Systems Lead', jobLevel: 5, isAdmin: true }],
};

export const LARKFIELD_CHART: ChartEntry = {
  name: ['Victor', 'Lindqvist'],
  jobTitle: 'Chief Executive',
  jobLevel: 10,
  location: 'Lisbon',
  unit: ['Executive Office', 'Executive Assistant'],
  reports: [
    ENGINEERING,
    SALES,
    CUSTOMER_OPERATIONS,
    PEOPLE,
    {
      name: ['Ruth', 'Abernathy'],
      jobTitle: 'Finance Director',
      jobLevel: 9,
      location: 'London',
      unit: ['Finance', 'Accountant'],
      teamSizes: [6, 5, 4],
    },
    {
      name: ['Zoë', 'Anand'],
      jobTitle: 'VP of Marketing',
      jobLevel: 8,
      unit: ['Marketing', 'Marketing Specialist'],
      teamSizes: [7, 6, 5],
    },
    {
      name: ['Idris', 'Bello'],
      jobTitle: 'VP of Product',
      jobLevel: 9,
      unit: ['Product', 'Product Analyst'],
      teamSizes: [7, 8],
      reports: [{ name: ['서연', '김'], mailbox: 'seoyeon.kim', jobTitle: 'Pricing Lead', jobLevel: 5 }],
    },
  ],
};
