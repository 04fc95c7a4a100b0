export { EditMeetingScreen as default } from '../../../features/meeting-editor/edit-meeting-screen';
