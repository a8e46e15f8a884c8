export { LessonScreen as default } from '../../../../features/library';
