export { BoatsScreen as default } from '@features/boats/BoatsScreen';
