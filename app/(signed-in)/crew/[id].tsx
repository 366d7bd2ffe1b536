export { EditCrewMemberScreen as default } from '@features/crew/CrewFormScreen';
