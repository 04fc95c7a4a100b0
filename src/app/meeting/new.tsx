export { NewMeetingScreen as default } from '../../features/meeting-editor/new-meeting-screen';
