export { NewPlanScreen as default } from '@features/plans/editor/PlanEditorScreens';
