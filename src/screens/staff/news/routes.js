import PostEditorScreen from './PostEditorScreen';
import StaffNewsScreen from './StaffNewsScreen';

export const staffNewsRoutes = {
  StaffNews: {component: StaffNewsScreen, path: 'staff/posts'},
  PostEditor: {component: PostEditorScreen, path: 'staff/posts/:postId'},
};
