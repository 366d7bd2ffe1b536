export { NewCrewMemberScreen as default } from '@features/crew/CrewFormScreen';
