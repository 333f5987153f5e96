import ConversationScreen from './conversation/ConversationScreen';
import PhotoViewerScreen from './conversation/PhotoViewerScreen';
import AddGroupMembersScreen from './groups/AddGroupMembersScreen';
import GroupDetailsScreen from './groups/GroupDetailsScreen';
import NewGroupScreen from './groups/NewGroupScreen';
import NewMessageScreen from './NewMessageScreen';

export const messagesRoutes = {
  Conversation: {component: ConversationScreen, path: 'conversations/:conversationId'},
  PhotoViewer: {
    component: PhotoViewerScreen,
    // From iOS 26, a drag anywhere goes back by default, which conflicts with panning the photo.
    options: {animation: 'fade', fullScreenGestureEnabled: false},
  },
  NewMessage: {component: NewMessageScreen},
  NewGroup: {component: NewGroupScreen},
  GroupDetails: {component: GroupDetailsScreen, path: 'conversations/:conversationId/details'},
  AddGroupMembers: {component: AddGroupMembersScreen},
};
