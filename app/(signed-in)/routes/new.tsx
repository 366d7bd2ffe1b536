export { RouteEditor as default } from '@features/routes/editor/RouteEditor';
