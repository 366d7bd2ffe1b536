export { redirectSystemPath } from '@features/app/followLinks';
