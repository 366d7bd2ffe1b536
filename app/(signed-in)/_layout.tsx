export { SignedInLayout as default } from '@features/app/SignedInLayout';

export const unstable_settings = { anchor: '(tabs)' };
