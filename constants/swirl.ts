/** The `center` param that puts the tenant in the center. Without the param, the viewer is in the center. */
export const TENANT_CENTER = 'top';
