export { FollowLinkScreen as default } from '@features/app/FollowLinkScreen';
