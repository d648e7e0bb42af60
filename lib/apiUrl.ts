/** Without the build setting the URL is relative, which a browser resolves against the page's origin. */
export const API_URL = `${(process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '')}/api`;
