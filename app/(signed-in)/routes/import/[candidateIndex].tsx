export { ImportPreviewScreen as default } from '@features/routes/import/ImportPreviewScreen';
