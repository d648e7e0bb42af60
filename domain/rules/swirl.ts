export const RING_PAGE_SIZE = 24;
