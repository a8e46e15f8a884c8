export { PlanLessonScreen as default } from '../../../../features/path';
