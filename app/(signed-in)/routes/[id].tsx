export { SavedRouteScreen as default } from '@features/routes/editor/SavedRouteScreen';
