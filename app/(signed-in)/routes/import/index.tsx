export { ImportChoiceScreen as default } from '@features/routes/import/ImportChoiceScreen';
