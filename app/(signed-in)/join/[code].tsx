export { JoinScreen as default } from '@features/follow/JoinScreen';
