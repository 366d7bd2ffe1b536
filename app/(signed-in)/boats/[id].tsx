export { EditBoatScreen as default } from '@features/boats/BoatFormScreen';
