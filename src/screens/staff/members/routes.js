import AddMemberScreen from './AddMemberScreen';
import EditMembershipScreen from './EditMembershipScreen';
import MemberDetailScreen from './MemberDetailScreen';
import MemberListScreen from './MemberListScreen';
import RecordDuesScreen from './RecordDuesScreen';

export const staffMembersRoutes = {
  StaffMembers: {component: MemberListScreen, path: 'staff/members'},
  StaffMember: {component: MemberDetailScreen, path: 'staff/members/:userId'},
  StaffMemberForm: {component: AddMemberScreen},
  StaffMembershipForm: {component: EditMembershipScreen},
  StaffDuesForm: {component: RecordDuesScreen},
};
