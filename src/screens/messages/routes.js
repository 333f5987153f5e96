import ConversationScreen from './conversation/ConversationScreen';
import PhotoViewerScreen from './conversation/PhotoViewerScreen';
import AddGroupMembersScreen from './groups/AddGroupMembersScreen';
import GroupDetailsScreen from './groups/GroupDetailsScreen';
import NewGroupScreen from './groups/NewGroupScreen';
import NewMessageScreen from './NewMessageScreen';

export const messagesRoutes = {
  Conversation: {component: ConversationScreen, path: 'conversations/:conversationId'},
  PhotoViewer: {component: PhotoViewerScreen, options: {animation: 'fade'}},
  NewMessage: {component: NewMessageScreen},
  NewGroup: {component: NewGroupScreen},
  GroupDetails: {component: GroupDetailsScreen, path: 'conversations/:conversationId/details'},
  AddGroupMembers: {component: AddGroupMembersScreen},
};
