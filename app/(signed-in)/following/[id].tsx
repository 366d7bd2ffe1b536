export { FollowedPlanScreen as default } from '@features/follow/FollowedPlanScreen';
