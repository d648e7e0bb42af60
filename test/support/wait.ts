export { waitUntil } from '@/dev/wait';
