export const DEMO_PASSWORD = 'spin the org chart';

export const DEMO_LOGINS = {
  admin: { tenantCode: 'larkfield', email: 'noor@larkfield.example' },
  manager: { tenantCode: 'larkfield', email: 'amara@larkfield.example' },
  employee: { tenantCode: 'larkfield', email: 'hana@larkfield.example' },
  emptyTenantAdmin: { tenantCode: 'newco', email: 'sam@newco.example' },
} as const;
