export { NewBoatScreen as default } from '@features/boats/BoatFormScreen';
