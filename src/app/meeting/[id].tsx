export { MeetingDetailScreen as default } from '../../features/meeting-detail/meeting-detail-screen';
